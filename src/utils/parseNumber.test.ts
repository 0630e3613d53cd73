import {createNumberSchema, getNumberError, parseNumber} from './parseNumber';

test.each([
  [' 5.25 ', 5.25],
  ['5,25', 5.25],
  ['0,400', 0.4],
  [',5', 0.5],
  ['5.', 5],
  ['５．２５', 5.25],
  ['1 600', 1600],
  ['1\u202f600,5', 1600.5],
  ['1,600.5', 1600.5],
  ['1.600,5', 1600.5],
  ['-3', -3],
])('%p is read as %p', (text, value) => {
  expect(parseNumber(text)).toEqual({value, error: null});
});

test.each(['1,600', '1.600', '1 600', '1’600'])('%p is 1600 in a whole-number field', text => {
  expect(parseNumber(text, {isInteger: true}).value).toBe(1600);
});

test.each(['abc', '1e3', '0x10', '1..2', '1,2,3', '1 2', '-', 'Infinity'])(
  '%p is invalid',
  text => {
    expect(parseNumber(text).error).toBe('invalid');
  },
);

test.each([
  ['1,600', {}, '“1,600” could mean 1600 or 1.6. Type the one you mean.'],
  ['', {}, 'Enter a number.'],
  ['', {isOptional: true}, null],
  ['2.5', {isInteger: true}, 'Enter a whole number.'],
  ['10', {}, null],
  ['10.1', {}, 'Enter a number from 1 to 10.'],
])('%p with rules %j gives the message %p', (text, rules, expected) => {
  expect(getNumberError(text, {min: 1, max: 10, ...rules})).toBe(expected);
});

test('the schema rejects with the same message', () => {
  const schema = createNumberSchema({min: 1, max: 10});

  expect(() => schema.validateSync('11')).toThrow('Enter a number from 1 to 10.');
});
