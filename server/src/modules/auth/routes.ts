import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';
import { createAccountRoutes } from './accountRoutes';
import { createPasswordRoutes } from './passwordRoutes';
import { createSessionRoutes } from './sessionRoutes';

export function createAuthRoutes(dependencies: Dependencies): Router {
  return createRouter()
    .route('/', createSessionRoutes(dependencies))
    .route('/', createAccountRoutes(dependencies))
    .route('/', createPasswordRoutes(dependencies));
}
