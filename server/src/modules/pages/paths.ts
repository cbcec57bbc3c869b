import type { Context } from 'hono';

import type { Config } from '../../config';

export function getMocPagePath(mocId: string): string {
  return `/m/${mocId}`;
}

/** Returns PUBLIC_URL, or without it the address at which the request arrived. */
export function getPublicUrl(config: Config, context: Context): string {
  return config.PUBLIC_URL?.replace(/\/$/, '') ?? new URL(context.req.url).origin;
}
