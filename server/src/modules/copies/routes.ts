import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { copyDefinition } from './copyDefinition';

export function createCopyRoutes(dependencies: Dependencies): Router {
  return createSyncRoutes(dependencies, copyDefinition, {
    path: '/copies',
    collectionName: 'Copies',
  });
}
