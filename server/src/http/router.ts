import { OpenAPIHono } from '@hono/zod-openapi';
import type { RequestIdVariables } from 'hono/request-id';

import { createValidationError } from './ApiError';

export interface AppEnv {
  Variables: RequestIdVariables;
}

export type Router = OpenAPIHono<AppEnv>;

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: (result) => {
      if (!result.success) {
        throw createValidationError(result.error);
      }
    },
  });
}
