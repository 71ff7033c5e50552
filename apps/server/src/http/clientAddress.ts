import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

import type { AppEnv } from './router.ts';

// Some proxies append the client's port: `203.0.113.7:51234` or `[2001:db8::1]:51234`.
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;

/** Returns the key for limits by address: an IPv4 address, or the /64 network of an IPv6 one. */
export function getClientAddress(context: Context<AppEnv>): string {
  const { TRUSTED_PROXY_COUNT } = context.var.dependencies.config;
  const peerAddress = context.env.incoming.socket.remoteAddress ?? '0.0.0.0';
  // Each proxy appends its own peer. The client controls every entry before the trusted ones.
  const forwardedEntries = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const trustedEntry = forwardedEntries.reverse().slice(0, TRUSTED_PROXY_COUNT).at(-1) ?? '';
  const forwardedAddress = trustedEntry.trim().replace(ADDRESS_WITH_PORT, '$1$2');

  const address = ipaddr.process(ipaddr.isValid(forwardedAddress) ? forwardedAddress : peerAddress);
  return address instanceof ipaddr.IPv6
    ? `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0])}/64`
    : address.toString();
}
