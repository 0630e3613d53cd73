import {isIPv6} from 'node:net';

const IPV6_GROUP_COUNT = 8;

/** One subscriber holds a whole IPv6 /64, so its addresses count as one caller. */
function getIpv6Prefix(address: string) {
  const [head = [], tail = []] = address
    .split('::')
    .map(part => part.split(':').filter(group => group !== ''));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const groups = [...head, ...omittedGroups, ...tail].slice(0, IPV6_GROUP_COUNT / 2);
  return `${groups.map(group => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * Google's front end appends the peer's address to `X-Forwarded-For`. Earlier entries come from
 * the caller and cannot be trusted.
 */
export function getCallerAddress(forwardedFor: string | undefined) {
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? 'unknown';
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
