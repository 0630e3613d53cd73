import {
  applyCodeEdit,
  extractCodeDigits,
  formatSignInTarget,
  parseSignInTarget,
} from './signInInput';

test.each([
  ['email', '  Runner@Example.COM ', 'runner@example.com'],
  ['email', 'ｒｕｎｎｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'runner@example.com'],
  ['email', "o'neill+pods@mail.example.org", "o'neill+pods@mail.example.org"],
  ['email', 'runner@example。com', 'runner@example.com'],
  ['phone', '+1 (202) 555-0143', '+12025550143'],
  ['phone', '(+44) 20.7946.0958', '+442079460958'],
  ['phone', '+44 (0)20 7946 0958', '+442079460958'],
  ['phone', '0044 20 7946 0958', '+442079460958'],
  ['phone', '＋１　２０２－５５５－０１４３', '+12025550143'],
  ['phone', '\u202a+1 202\u2011555\u20110143\u202c', '+12025550143'],
])('normalizes the %s target %j', (channel, typedText, address) => {
  expect(parseSignInTarget(channel, typedText)).toEqual({target: {channel, address}});
});

test.each([
  ['email', '   ', 'empty'],
  ['email', 'runner', 'invalid'],
  ['email', 'runner@example', 'invalid'],
  ['email', 'runner@example,com', 'invalid'],
  ['email', 'run ner@example.com', 'invalid'],
  ['email', 'runner..one@example.com', 'invalid'],
  ['email', 'a@example.com,b@example.com', 'invalid'],
  ['phone', '020 7946 0958', 'missingCountryCode'],
  ['phone', '+1 202 555', 'invalid'],
  ['phone', '+1 202 555 0143 x12', 'invalid'],
  ['phone', 'runner@example.com', 'invalid'],
])('reports the %s target %j as %s', (channel, typedText, problem) => {
  expect(parseSignInTarget(channel, typedText)).toEqual({problem});
});

test('reports an address of more than 254 characters as invalid', () => {
  const typedText = `${'a'.repeat(243)}@example.com`;

  expect(parseSignInTarget('email', typedText)).toEqual({problem: 'invalid'});
});

test('formats a phone number in groups', () => {
  expect(formatSignInTarget({channel: 'phone', address: '+442079460958'})).toBe('+44 20 7946 0958');
});

test.each([
  ['012', '012'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['０１２３４５', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['0123456', '012345'],
  ['At 9:41, 012345 is your Instep code. It expires in 10 minutes.', '012345'],
  ['no digits', ''],
])('reads the code in %j as %j', (typedText, expectedCode) => {
  expect(extractCodeDigits(typedText)).toBe(expectedCode);
});

test.each([
  ['98', '987', '987'],
  ['98', '9', '9'],
  ['98', '98012 345', '012345'],
  ['01', '012345', '012345'],
])('edits the code %j with the field text %j to %j', (previousCode, fieldText, expectedCode) => {
  expect(applyCodeEdit(previousCode, fieldText)).toBe(expectedCode);
});
