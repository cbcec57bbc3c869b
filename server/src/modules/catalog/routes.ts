import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';
import { createBagCodeRoutes } from './bagCodeRoutes';
import { createItemRoutes } from './itemRoutes';
import { createReferenceRoutes } from './referenceRoutes';
import { createSearchRoutes } from './searchRoutes';

export function createCatalogRoutes(dependencies: Dependencies): Router {
  // The item routes come last, because /catalog/{id} also matches /catalog/facets.
  return createRouter()
    .route('/', createSearchRoutes(dependencies))
    .route('/', createReferenceRoutes(dependencies))
    .route('/', createBagCodeRoutes(dependencies))
    .route('/', createItemRoutes(dependencies));
}
