import path from 'node:path';

import {listBundleErrors} from '../../scripts/bundle';

const checkBundle = (overrides) =>
  listBundleErrors({
    platform: 'ios',
    bytecodeBytes: 5500000,
    sources: ['/index.js', '/node_modules/library/dev/tools.js'],
    ...overrides,
  });

test("a bundle at the limit, with a library's dev directory, passes", () => {
  expect(checkBundle()).toEqual([]);
});

test.each(['/dev/FakeClock.js', path.resolve('dev/FakeClock.js')])(
  'a source from dev/ fails (%#)',
  (source) => {
    expect(checkBundle({sources: ['/index.js', source]})).toEqual([
      'ios: the bundle contains dev/FakeClock.js',
    ]);
  },
);

test('bytecode over 5.5 MB fails', () => {
  expect(checkBundle({bytecodeBytes: 5500001})).toEqual([
    expect.stringContaining('exceed the limit'),
  ]);
});

test('a source map in an unknown path format fails', () => {
  expect(checkBundle({sources: ['../../index.js']})).toEqual([
    expect.stringContaining('does not list index.js'),
  ]);
});
