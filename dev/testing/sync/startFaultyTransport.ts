import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { getListeningPort } from '@/dev/processes/ports';
import { registerCleanup } from '@/dev/testing/cleanups';

type Fault = 'drop_request' | 'drop_response' | 'delay_response' | { status: number };

/** Starts a proxy in front of `serverUrl`. A route is a method and a path: `PUT /copies`. */
export async function startFaultyTransport(serverUrl: string) {
  const routes: string[] = [];
  let activeFault: { fault: Fault; routePart: string } | null = null;
  let releaseCallbacks: (() => void)[] = [];
  let onResponseDelayed = () => {};

  async function forwardRequest(request: IncomingMessage) {
    const { method, headers, url = '' } = request;
    const forwardedRequest = sendRequest(serverUrl + url, { method, headers, agent: false });
    const responsePromise = once(forwardedRequest, 'response');
    forwardedRequest.end(await buffer(request));
    const response: IncomingMessage = (await responsePromise)[0];
    return {
      status: response.statusCode ?? 0,
      headers: response.headers,
      body: await buffer(response),
    };
  }

  const proxy = createServer(async (request, response) => {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    routes.push(route);
    const appliedFault = activeFault && route.includes(activeFault.routePart) ? activeFault : null;
    const fault = appliedFault?.fault;
    if (typeof fault === 'object') {
      response.writeHead(fault.status).end();
      return;
    }
    const forwarded =
      fault === 'drop_request' ? null : await forwardRequest(request).catch(() => null);
    if (fault === 'delay_response' && activeFault === appliedFault) {
      await new Promise<void>((resolve) => {
        releaseCallbacks.push(resolve);
        onResponseDelayed();
      });
    }
    if (!forwarded || fault === 'drop_response') {
      request.socket.destroy();
      return;
    }
    response.writeHead(forwarded.status, forwarded.headers).end(forwarded.body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => proxy.close().closeAllConnections());

  /** Also releases the delayed responses. */
  function clearFault() {
    activeFault = null;
    releaseCallbacks.forEach((release) => release());
    releaseCallbacks = [];
  }

  return {
    url: `http://127.0.0.1:${getListeningPort(proxy)}`,
    routes,
    clearFault,
    /** Applies `fault` to every route that contains `routePart`, in place of the previous fault. */
    setFault(fault: Fault, routePart = '') {
      clearFault();
      activeFault = { fault, routePart };
    },
    isDelaying: () => activeFault?.fault === 'delay_response',
    /** Resolves once the server has answered a request whose response is being delayed. */
    waitForDelayedResponse: () =>
      new Promise<void>((resolve) => {
        onResponseDelayed = resolve;
        if (releaseCallbacks.length > 0) {
          resolve();
        }
      }),
  };
}
