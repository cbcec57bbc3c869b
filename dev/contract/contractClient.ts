import { randomUUID } from 'node:crypto';

import Ajv from 'ajv';
import addFormats from 'ajv-formats';

import openApiDocument from '@/server/openapi.json';

interface ContractRequest {
  token?: string;
  body?: object;
  /** Values for the `{name}` segments of the route. */
  pathParams?: Record<string, string>;
  query?: Record<string, string>;
}

const ajv = addFormats(new Ajv({ strict: false }));

/** Throws unless `server/openapi.json` declares this response for the route. */
function assertResponseIsDeclared(route: string, status: number, body: unknown): void {
  const [method = '', template = ''] = route.split(' ');
  const operations = Object.entries(openApiDocument.paths).find(([path]) => path === template)?.[1];
  const { responses } = Object(operations)[method.toLowerCase()];
  const declared =
    responses[status] ?? responses[`${String(status).charAt(0)}XX`] ?? responses.default;
  if (!declared) {
    throw new Error(`${route} does not declare status ${status}`);
  }
  const schema = declared.content?.['application/json']?.schema;
  if (schema && !ajv.validate({ ...schema, components: openApiDocument.components }, body)) {
    throw new Error(`${route} answered ${status} with an invalid body: ${ajv.errorsText()}`);
  }
}

/** A client that validates every response against the OpenAPI document. */
export function createContractClient(apiUrl: string) {
  async function sendRequest(route: string, request: ContractRequest = {}) {
    const { token, body, pathParams = {}, query } = request;
    const [method, template = ''] = route.split(' ');
    const path = template.replace(/{(\w+)}/g, (_match, name: string) => pathParams[name] ?? '');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${apiUrl}${path}?${new URLSearchParams(query)}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('Content-Type')?.includes('json');
    const responseBody = hasJsonBody ? await response.json() : await response.arrayBuffer();
    assertResponseIsDeclared(route, response.status, responseBody);
    return { status: response.status, body: responseBody };
  }

  async function signUp() {
    const login = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const { body } = await sendRequest('POST /auth/signup', {
      body: { ...login, displayName: 'Maya Holt' },
    });
    return { login, token: String(body.token) };
  }

  return { sendRequest, signUp };
}
