import {parseNumberInput} from '../../src/lighting/numberInput';

test.each([
  ['42', 42],
  [' 2,5 ', 2.5],
  ['2.', 2],
  [',5', 0.5],
  ['+10', 10],
  ['−20', -20],
  ['-0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseNumberInput(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  '-',
  ',',
  '1,2,3',
  '1 2',
  '1e3',
  '0x10',
  'Infinity',
  '5 s',
])('refuses %j', (text) => {
  expect(parseNumberInput(text)).toBeNull();
});

test('refuses overlong input', () => {
  expect(parseNumberInput('9'.repeat(400))).toBeNull();
});
