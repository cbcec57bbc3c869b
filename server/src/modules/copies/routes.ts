import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';

export function createCopyRoutes(_dependencies: Dependencies): Router {
  return createRouter();
}
