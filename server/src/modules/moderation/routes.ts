import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';

export function createModerationRoutes(_dependencies: Dependencies): Router {
  return createRouter();
}
