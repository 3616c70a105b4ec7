import ipaddr from 'ipaddr.js';

/** `host` is a name or an IP address, with or without the brackets of an IPv6 URL. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  if (!ipaddr.isValid(address)) return host.toLowerCase() === 'localhost';
  return ipaddr.process(address).range() === 'loopback';
}

/** The unit of rate limiting: an IPv4 address, or the /64 that one IPv6 subscriber controls. */
export function getClientNetwork(clientIp: string): string {
  // A trusted proxy can put any text in X-Forwarded-For.
  if (!ipaddr.isValid(clientIp)) return 'unknown';
  const address = ipaddr.process(clientIp);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
