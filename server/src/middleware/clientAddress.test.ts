import { apiSettingsSchema } from '../config/env.config';
import { clientAddress } from './clientAddress';

const proxies = apiSettingsSchema.shape.TRUSTED_PROXIES;

test.each([
  ['a direct client’s header is ignored', '192.0.2.1', '198.51.100.1', '192.0.2.1'],
  ['a trusted proxy names the client', '10.0.0.1', '192.0.2.1', '192.0.2.1'],
  ['what the client put first is ignored', '10.0.0.1', '198.51.100.1, 192.0.2.1', '192.0.2.1'],
  ['two trusted proxies are passed', '10.0.0.1', '192.0.2.1, 10.0.0.2', '192.0.2.1'],
  ['a proxy that names nobody is the client', '10.0.0.1', undefined, '10.0.0.1'],
  ['nonsense stops the search', '10.0.0.1', '192.0.2.1, unknown', '10.0.0.1'],
  ['a port is dropped', '10.0.0.1', '192.0.2.1:4711', '192.0.2.1'],
  ['an IPv4 proxy on a dual-stack socket is trusted', '::ffff:10.0.0.1', '192.0.2.1', '192.0.2.1'],
  ['an IPv6 client counts as its /64', '2001:db8:1:2:3:4:5:6', undefined, '2001:db8:1:2::/64'],
  ['IPv6 may come in brackets', '::1', '[2001:db8:1:2::9]:4711', '2001:db8:1:2::/64'],
])('%s', (_, peer, forwardedFor, expected) => {
  expect(clientAddress(peer, forwardedFor, proxies.parse('10.0.0.0/8, ::1'))).toBe(expected);
});

test.each(['true', '1', 'proxy.internal', '10.0.0.0/33'])('%j is no list of proxies', (setting) => {
  expect(proxies.safeParse(setting).success).toBe(false);
});
