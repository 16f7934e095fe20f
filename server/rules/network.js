import ipaddr from 'ipaddr.js';

/** What a limit by IP counts as one caller. An IPv6 line has every address of its /64. */
export function networkOf(ip) {
  // Behind a proxy it comes from a header, which may hold anything.
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.parts?.slice(0, 4).join(':') ?? address.toString();
}
