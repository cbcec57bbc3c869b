import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';

export function createMediaRoutes(_dependencies: Dependencies): Router {
  return createRouter();
}
