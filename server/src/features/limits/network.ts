import ipaddr from 'ipaddr.js';

/**
 * The key that limits by IP address count under. A provider hands one customer up to a /56 of
 * IPv6 addresses, so counting each by itself would limit nobody.
 */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 7).join('.');
}
