import type { Dependencies } from '../../dependencies';
import { createRouter, type Router } from '../../http/router';

export function createExportRoutes(_dependencies: Dependencies): Router {
  return createRouter();
}
