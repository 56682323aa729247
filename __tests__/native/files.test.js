import {
  convertPathToUri,
  convertUriToPath,
  joinPath,
} from '../../src/native/files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../mocks/reactNativeFs'),
);

test.each([
  ['Mühlenstraße 14.csv', '/base/Mühlenstraße 14.csv'],
  ['A1/B2: north.csv', '/base/A1_B2_ north.csv'],
  ['line\nbreak.csv', '/base/line_break.csv'],
  ['../other', '/base/__other'],
  ['..', '/base/_'],
  ['', '/base/_'],
])('the name %j gives the path %s', (name, expected) => {
  expect(joinPath('/base', name)).toBe(expected);
});

test('a URI escapes what would end or corrupt its path', () => {
  expect(convertPathToUri('/a b/#1 50%.csv')).toBe(
    'file:///a%20b/%231%2050%25.csv',
  );
});

test('a path survives conversion to a URI and back', () => {
  const path = '/a b/Straße #1 50%.csv';
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});
