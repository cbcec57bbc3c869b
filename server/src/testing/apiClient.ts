import { randomUUID } from 'node:crypto';

export const TEST_PASSWORD = 'correct horse battery';

interface RequestOptions {
  /** Sent as multipart if it is FormData, otherwise as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** An HTTP client whose responses have `status`, `headers`, `bytes`, `text` and parsed JSON `body`. */
export function createApiClient(baseUrl: string, token?: string) {
  async function request(method: string, path: string, { body, headers }: RequestOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const hasJsonBody = text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      text,
      body: hasJsonBody ? JSON.parse(text) : undefined,
    };
  }

  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, { body }),
    put: (path: string, body?: unknown) => request('PUT', path, { body }),
    patch: (path: string, body?: unknown) => request('PATCH', path, { body }),
    delete: (path: string) => request('DELETE', path),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Creates an account and returns a client that is signed in to it. */
export async function signUpTestUser(baseUrl: string, fields: { displayName?: string } = {}) {
  const response = await createApiClient(baseUrl).post('/auth/signup', {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName: 'Test Collector',
    ...fields,
  });
  if (response.status !== 201) {
    throw new Error(`sign-up returned ${response.status}: ${response.text}`);
  }
  const { token, user } = response.body;
  return {
    ...createApiClient(baseUrl, token),
    token: token as string,
    id: user.id as string,
    email: user.email as string,
  };
}
