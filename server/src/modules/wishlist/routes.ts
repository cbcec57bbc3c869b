import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { wishlistDefinition } from './wishlistDefinition';

export function createWishlistRoutes(dependencies: Dependencies): Router {
  return createSyncRoutes(dependencies, wishlistDefinition, {
    path: '/wishlist',
    collectionName: 'Wishlist',
  });
}
