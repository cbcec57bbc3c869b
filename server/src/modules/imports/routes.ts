import { createRoute } from '@hono/zod-openapi';
import type { TypedResponse } from 'hono';
import { createMiddleware } from 'hono/factory';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { limitBodySize } from '../../http/bodyLimit';
import { JSON_HEADERS, respondWithText } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRateLimiter } from '../../http/rateLimiter';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import { createImportPreview } from './createImportPreview';
import { MAX_IMPORT_BYTES } from './limits';
import { importPreviewSchema, importRequestSchema, type ImportPreview } from './schemas';
import { serializePreview } from './serializePreview';

type PreviewResponse = Response & TypedResponse<ImportPreview, 200, 'json'>;

const MULTIPART_OVERHEAD_BYTES = 4_096;

const IMPORT_OPERATIONS = [
  { target: 'collection', operationId: 'previewCollectionImport' },
  { target: 'parts', operationId: 'previewPartsImport' },
] as const;

export function createImportRoutes(dependencies: Dependencies): Router {
  const router = createRouter();
  const rateLimiter = createRateLimiter(dependencies, 'import');
  const limitRate = createMiddleware<{ Variables: { user: { id: string } } }>(
    async (context, next) => {
      await rateLimiter.limitByUser(context, context.var.user.id);
      await next();
    },
  );

  for (const { target, operationId } of IMPORT_OPERATIONS) {
    router.openapi(
      createRoute({
        method: 'post',
        path: `/imports/${target}`,
        operationId,
        security: REQUIRED_AUTHENTICATION,
        middleware: [
          requireUser(dependencies),
          limitRate,
          limitBodySize(MAX_IMPORT_BYTES + MULTIPART_OVERHEAD_BYTES, 'file_too_large'),
        ],
        request: {
          body: {
            required: true,
            content: { 'multipart/form-data': { schema: importRequestSchema } },
          },
        },
        responses: {
          200: describeJsonResponse(importPreviewSchema, 'What the file lists. Nothing is stored'),
          ...ERROR_RESPONSES,
        },
      }),
      async (context) => {
        const { file, ...answers } = context.req.valid('form');
        if (file.size > MAX_IMPORT_BYTES) {
          const message = `file size ${file.size} exceeds MAX_IMPORT_BYTES (${MAX_IMPORT_BYTES})`;
          throw new ApiError('file_too_large', message);
        }
        const bytes = new Uint8Array(await file.arrayBuffer());
        const preview = await createImportPreview(dependencies, { bytes, target, answers });
        const json = await serializePreview(preview);
        return (await respondWithText(context, json, JSON_HEADERS)) as PreviewResponse;
      },
    );
  }

  return router;
}
