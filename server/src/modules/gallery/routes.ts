import { createRoute } from '@hono/zod-openapi';

import type { Dependencies } from '../../dependencies';
import { respondWithJson } from '../../http/compressedResponse';
import { describeJsonResponse, ERROR_RESPONSES } from '../../http/openApi';
import { createRouter, type Router } from '../../http/router';
import { identifyUser, OPTIONAL_AUTHENTICATION } from '../auth/authentication';
import { attachPartItems } from '../mocs/mocParts';
import { isUserBlocked } from '../moderation/blocks';
import { getMocPagePath, getPublicUrl } from '../pages/paths';
import { getGalleryPage } from './galleryPage';
import { findMocOverview } from './mocOverview';
import { assertReadAccess } from './readableMoc';
import { galleryPageSchema, galleryQuerySchema, mocDetailSchema, mocParamsSchema } from './schemas';

// No cache may outlive an unpublication.
const UNCACHED_HEADERS = { 'Cache-Control': 'private, no-store' };

export function createGalleryRoutes(dependencies: Dependencies): Router {
  const { config, database, catalog } = dependencies;
  const router = createRouter();
  const publicRoute = {
    method: 'get' as const,
    security: OPTIONAL_AUTHENTICATION,
    middleware: identifyUser(dependencies),
  };

  router.openapi(
    createRoute({
      ...publicRoute,
      path: '/gallery',
      operationId: 'getGalleryPage',
      request: { query: galleryQuerySchema },
      responses: {
        200: describeJsonResponse(galleryPageSchema, 'Public MOCs, newest first'),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { q: query = '', cursor } = context.req.valid('query');
      const viewerId = context.var.viewer?.id ?? null;
      const page = await getGalleryPage(database, { query, cursor, viewerId });
      return respondWithJson(context, page, UNCACHED_HEADERS);
    },
  );

  router.openapi(
    createRoute({
      ...publicRoute,
      path: '/mocs/{id}',
      operationId: 'getMocDetail',
      request: { params: mocParamsSchema },
      responses: {
        200: describeJsonResponse(mocDetailSchema, "A public MOC, or one of the viewer's own"),
        ...ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const viewerId = context.var.viewer?.id ?? null;
      const moc = await findMocOverview(database, context.req.valid('param').id);
      assertReadAccess(moc, viewerId);

      const isBuilderBlocked =
        viewerId !== null &&
        (await isUserBlocked(database, { userId: viewerId, blockedUserId: moc.userId }));
      const mocDetail = {
        id: moc.id,
        title: moc.title,
        description: moc.description,
        visibility: moc.visibility,
        publishedAt: moc.publishedAt?.toISOString() ?? null,
        takenDownAt: moc.takenDownAt?.toISOString() ?? null,
        builder: { id: moc.userId, displayName: moc.builderName },
        isBuilderBlocked,
        shareUrl: moc.isPublic ? getPublicUrl(config, context) + getMocPagePath(moc.id) : null,
        partCount: moc.partCount,
        parts: attachPartItems(catalog.getSnapshot(), moc.parts),
        photos: moc.photos,
        instructions: moc.instructions,
      };
      return respondWithJson(context, mocDetail, UNCACHED_HEADERS);
    },
  );

  return router;
}
