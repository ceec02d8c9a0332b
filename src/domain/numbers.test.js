import { parseDecimal, roundHalfUp } from './numbers';

test.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  ['.5', 0.5],
  ['5.', 5],
  ['  4,5 % ', 4.5],
  ['0,125', 0.125],
  ['1 000', 1000],
  ['1\u00a0000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['４．５', 4.5],
  ['12\r\n', 12],
])('parseDecimal(%j) returns %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ value });
});

test.each([
  ['1,000', 'ambiguous'],
  ['1.000', 'ambiguous'],
  [' ', 'empty'],
  ['abc', 'invalid'],
  ['1e3', 'invalid'],
  ['4 5', 'invalid'],
  ['1.2.3', 'invalid'],
])('parseDecimal(%j) returns errorCode %s', (text, errorCode) => {
  expect(parseDecimal(text)).toEqual({ errorCode });
});

test.each([
  [1.45, 1.5],
  [1.15, 1.2],
  [1.449, 1.4],
])('roundHalfUp(%d) returns %d', (value, expected) => {
  expect(roundHalfUp(value)).toBe(expected);
});
