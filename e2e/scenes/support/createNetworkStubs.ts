import type { Page, Route } from '@playwright/test';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

export type NetworkStubs = ReturnType<typeof createNetworkStubs>;

/** Overrides API responses. A `pathname` string matches exactly, without the query. */
export function createNetworkStubs(page: Page, apiUrl: string) {
  function interceptRequests(pathname: string | RegExp, handleRoute: (route: Route) => unknown) {
    const isMatch = (url: URL) =>
      url.origin === apiUrl &&
      (typeof pathname === 'string' ? url.pathname === pathname : pathname.test(url.pathname));
    return page.route(isMatch, handleRoute);
  }

  return {
    /** Leaves requests pending: the loading state. */
    suspendRequests: (pathname: string | RegExp) => interceptRequests(pathname, () => undefined),

    failRequests: (pathname: string | RegExp, status = 500, code = 'internal_error') =>
      interceptRequests(pathname, (route) =>
        route.fulfill({ status, headers: CORS_HEADERS, json: { error: { code, message: code } } }),
      ),

    /** Replaces the server's JSON body with the result of `transformBody`. */
    transformResponses: (pathname: string | RegExp, transformBody: (body) => object) =>
      interceptRequests(pathname, async (route) => {
        const headers = { ...route.request().headers(), 'if-none-match': '' };
        const response = await route.fetch({ headers });
        await route.fulfill({ headers: CORS_HEADERS, json: transformBody(await response.json()) });
      }),

    removeStubs: () => page.unrouteAll({ behavior: 'ignoreErrors' }),
  };
}
