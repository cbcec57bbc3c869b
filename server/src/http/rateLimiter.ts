import { createHash } from 'node:crypto';

import { getTableName } from 'drizzle-orm';
import type { Context } from 'hono';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';

import { getDatabaseName } from '../db/migrate';
import type { Dependencies } from '../dependencies';
import { ApiError } from './ApiError';
import { getClientAddress } from './clientAddress';
import { rateLimits } from './tables';

// Many people can share one address, at a convention or behind a mobile carrier.
const ADDRESS_LIMIT_FACTOR = 10;

export interface RateLimiter {
  limitByUser(context: Context, userId: string): Promise<void>;
  limitByAddress(context: Context, email: string): Promise<void>;
}

/** Counts requests for one action in MySQL, so that the limit holds across processes. */
export function createRateLimiter({ config, database }: Dependencies, action: string): RateLimiter {
  function createCounter(limitPerMinute: number) {
    const limiter = new RateLimiterMySQL({
      storeClient: database.$client.pool,
      storeType: 'pool',
      dbName: getDatabaseName(config.DATABASE_URL),
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: action,
      points: limitPerMinute,
      duration: 60,
    });

    return async (context: Context, key: string) => {
      try {
        // The hash keeps emails and addresses out of the table.
        await limiter.consume(createHash('sha256').update(key).digest('hex'));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) {
          throw rejection;
        }
        context.header('Retry-After', String(Math.ceil(rejection.msBeforeNext / 1000)));
        throw new ApiError('rate_limited', `${action} is limited to ${limitPerMinute} per minute`);
      }
    };
  }

  const countClientRequest = createCounter(config.RATE_LIMIT_PER_MINUTE);
  const countAddressRequest = createCounter(config.RATE_LIMIT_PER_MINUTE * ADDRESS_LIMIT_FACTOR);

  return {
    limitByUser: countClientRequest,
    async limitByAddress(context, email) {
      const address = getClientAddress(context, config.TRUSTED_PROXY_COUNT);
      await countAddressRequest(context, address);
      await countClientRequest(context, `${address} ${email}`);
    },
  };
}
