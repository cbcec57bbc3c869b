import { createRoute, z } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { limitBodySize } from '../../http/bodyLimit';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type AppEnv, type Router } from '../../http/router';
import {
  identifyUser,
  OPTIONAL_AUTHENTICATION,
  REQUIRED_AUTHENTICATION,
  requireUser,
} from '../auth/authentication';
import { deleteMediaFile } from './deleteMediaFile';
import { MAX_UPLOAD_BYTES } from './limits';
import { getThumbnailKey } from './mediaStorage';
import { getReadableFile } from './readableFile';
import {
  mediaQuerySchema,
  storageKeyParamsSchema,
  uploadRequestSchema,
  uploadResponseSchema,
} from './schemas';
import { storeUpload } from './storeUpload';

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const CONTENT_TYPES = { image: 'image/jpeg', pdf: 'application/pdf' };
const BINARY_CONTENT = { schema: z.string().openapi({ format: 'binary' }) };

const FILE_HEADERS = {
  // A browser revalidates on every use, so unpublishing takes effect at once.
  'Cache-Control': 'private, no-cache',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

const limitUploadSize: MiddlewareHandler<AppEnv> = limitBodySize(
  MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES,
  'file_too_large',
);

export function createMediaRoutes(dependencies: Dependencies): Router {
  const { database, mediaStorage } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/media',
      operationId: 'uploadMediaFile',
      security: REQUIRED_AUTHENTICATION,
      middleware: [requireUser(dependencies), limitUploadSize] as const,
      request: {
        body: {
          required: true,
          content: { 'multipart/form-data': { schema: uploadRequestSchema } },
        },
      },
      responses: {
        201: describeJsonResponse(uploadResponseSchema, 'The file is stored, now or earlier'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { file, ...target } = context.req.valid('form');
      await storeUpload(dependencies, { ...target, userId: context.var.user.id }, file);
      return context.json({ storageKey: target.id }, 201);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/media/{key}',
      operationId: 'getMediaFile',
      security: OPTIONAL_AUTHENTICATION,
      middleware: identifyUser(dependencies),
      request: { params: storageKeyParamsSchema, query: mediaQuerySchema },
      responses: {
        200: {
          description: 'The file. A PDF has no thumbnail',
          content: { 'image/jpeg': BINARY_CONTENT, 'application/pdf': BINARY_CONTENT },
        },
        304: { description: 'The cached file is current and still readable' },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { key } = context.req.valid('param');
      const { size = 'full' } = context.req.valid('query');
      const file = await getReadableFile(database, key, context.var.viewer?.id ?? null);

      const objectKey = size === 'thumbnail' ? getThumbnailKey(file.objectKey) : file.objectKey;
      const headers = { ...FILE_HEADERS, ETag: `"${objectKey}"` };
      if (context.req.header('If-None-Match') === headers.ETag) {
        return context.body(null, 304, headers);
      }
      const storedObject = await mediaStorage.getObject(objectKey);
      if (!storedObject) {
        throw new ApiError('not_found', `file ${key} has no object of size ${size}`);
      }
      const isHeadRequest = context.req.method === 'HEAD';
      if (isHeadRequest) {
        // Hono drops the body of a HEAD response without closing it.
        await storedObject.body.cancel();
      }
      return context.body(isHeadRequest ? '' : storedObject.body, 200, {
        ...headers,
        'Content-Type': CONTENT_TYPES[file.kind],
        'Content-Length': String(storedObject.sizeBytes),
      });
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/media/{key}',
      operationId: 'deleteMediaFile',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      request: { params: storageKeyParamsSchema },
      responses: {
        204: { description: 'The file is deleted, now or earlier' },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      await deleteMediaFile(dependencies, context.var.user.id, context.req.valid('param').key);
      return context.body(null, 204);
    },
  );

  return router;
}
