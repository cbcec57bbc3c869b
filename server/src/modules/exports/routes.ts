import { createRoute, z } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithText } from '../../http/compressedResponse';
import { describeJsonBody, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { REQUIRED_AUTHENTICATION, requireUser } from '../auth/authentication';
import { formatCollectionCsv } from './collectionExport';
import { formatBrickLinkXml, formatRebrickableCsv, resolveParts } from './partsExport';
import { partsExportQuerySchema, partsExportRequestSchema } from './schemas';

const TEXT_CONTENT = { schema: z.string() };

function createDownloadHeaders(mimeType: string, fileName: string) {
  return {
    'Content-Type': `${mimeType}; charset=utf-8`,
    'Content-Disposition': `attachment; filename="${fileName}"`,
    'Cache-Control': 'no-store',
  };
}

export function createExportRoutes(dependencies: Dependencies): Router {
  const { database, catalog } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'get',
      path: '/exports/collection.csv',
      operationId: 'exportCollection',
      security: REQUIRED_AUTHENTICATION,
      middleware: requireUser(dependencies),
      responses: {
        200: { description: 'Every field of every copy', content: { 'text/csv': TEXT_CONTENT } },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const csv = await formatCollectionCsv(database, catalog.getSnapshot(), context.var.user.id);
      return respondWithText(
        context,
        csv,
        createDownloadHeaders('text/csv', 'studshelf-collection.csv'),
      );
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/exports/parts',
      operationId: 'exportParts',
      request: { query: partsExportQuerySchema, body: describeJsonBody(partsExportRequestSchema) },
      responses: {
        200: {
          description: 'The parts list in the numbers of the chosen site',
          content: { 'text/csv': TEXT_CONTENT, 'text/xml': TEXT_CONTENT },
        },
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const parts = resolveParts(catalog.getSnapshot(), context.req.valid('json').parts);
      if (context.req.valid('query').format === 'rebrickable-csv') {
        const csv = formatRebrickableCsv(parts);
        return respondWithText(context, csv, createDownloadHeaders('text/csv', 'parts.csv'));
      }
      const xml = await formatBrickLinkXml(database, parts);
      return respondWithText(context, xml, createDownloadHeaders('text/xml', 'wanted-list.xml'));
    },
  );

  return router;
}
