import { isIPv6 } from 'node:net';

/**
 * What a limit by IP counts as one caller. An IPv6 line has every address that
 * shares its first four groups. One with dots is IPv4 in IPv6's notation.
 */
export function networkOf(ip) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;

  const [head, tail = []] = ip
    .split('%')[0]
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}
