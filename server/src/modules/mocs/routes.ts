import type { Dependencies } from '../../dependencies';
import type { Router } from '../../http/router';
import { createSyncRoutes } from '../sync/createSyncRoutes';
import { mocDefinition } from './mocDefinition';

export function createMocRoutes(dependencies: Dependencies): Router {
  return createSyncRoutes(dependencies, mocDefinition, { path: '/mocs', collectionName: 'Mocs' });
}
