import ipaddr from 'ipaddr.js';

type Address = ipaddr.IPv4 | ipaddr.IPv6;
export type AddressRange = [Address, number];

/** Some proxies append the port: 192.0.2.1:4711 or [2001:db8::1]:4711. */
const withoutPort = (hop: string) => hop.trim().replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');

/**
 * The address that a call is counted against. X-Forwarded-For is read from its end, and only for
 * as long as the hop that wrote it is trusted, since a client can put anything at its start.
 */
export function clientAddress(
  peer: string,
  forwardedFor: string | undefined,
  trustedProxies: AddressRange[],
): string {
  let address = ipaddr.process(peer);
  for (const hop of (forwardedFor?.split(',') ?? []).map(withoutPort).reverse()) {
    const trusted = ipaddr.subnetMatch(address, { proxy: trustedProxies }, 'client') === 'proxy';
    if (!trusted || !ipaddr.isValid(hop)) break;
    address = ipaddr.process(hop);
  }
  // One IPv6 subscriber holds a whole /64.
  return address instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`
    : address.toString();
}
