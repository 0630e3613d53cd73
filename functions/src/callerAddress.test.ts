import {getCallerAddress} from './callerAddress';

test.each([
  ['192.0.2.1', '192.0.2.1'],
  ['198.51.100.7, 192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:db8:0:1:a:b:c:d', '2001:db8:0:1::/64'],
  ['2001:0DB8::1', '2001:db8:0:0::/64'],
  [undefined, 'unknown'],
])('identifies the caller of X-Forwarded-For %j as %s', (forwardedFor, expectedAddress) => {
  expect(getCallerAddress(forwardedFor)).toBe(expectedAddress);
});
