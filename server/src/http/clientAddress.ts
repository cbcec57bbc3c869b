import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/**
 * Each trusted proxy appends its peer's address to X-Forwarded-For. Entries to the left of those
 * come from the client and prove nothing.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ''];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses[0] ?? '').trim();
}
