import { parseNumber } from './input';

test.each([
  ['45', 45],
  [' 45 ', 45],
  ['\u3000４５\u3000', 45],
  ['５８．５', 58.5],
  ['007', 7],
  ['1,900', 1900],
  ['0', 0],
])('parses %j as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(['', '  ', '\u3000'])('treats %j as not entered', (text) => {
  expect(parseNumber(text)).toBeUndefined();
});

test.each(['1e2', '-5', '0x10', '4 5', '58,5', '1:30', 'Infinity', 'abc'])('rejects %j', (text) => {
  expect(parseNumber(text)).toBeNaN();
});
