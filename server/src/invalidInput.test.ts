import fc from 'fast-check';
import { expect, it } from 'vitest';

import { OPERATIONS } from './testing/openApiOperations';
import { createSchemaArbitrary } from './testing/schemaArbitrary';
import { importTestCatalog, TEST_ITEMS } from './testing/testCatalog';
import { startTestServer } from './testing/testServer';
import { createUserData, PRIVATE_NOTE } from './testing/userData';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
};

const server = await startTestServer();
await importTestCatalog(server);

function formatParameter(value) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();
}

function encodeForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    form.set(name, value instanceof File ? value : formatParameter(value));
  }
  return form;
}

function createRequestArbitrary({ path, parameters = [], requestBody }, knownIds) {
  const [contentType, bodyContent] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const parameterValues = parameters.map(({ schema, required }) => {
    const value = createSchemaArbitrary(schema, knownIds).map(formatParameter);
    return required ? value : fc.option(value, { freq: 2 });
  });
  const body = bodyContent
    ? createSchemaArbitrary(bodyContent.schema, knownIds)
    : fc.constant(undefined);

  return fc.tuple(fc.tuple(...parameterValues), body).map(([values, bodyValue]) => {
    const query = new URLSearchParams();
    let filledPath = path;
    parameters.forEach((parameter, index) => {
      if (parameter.in === 'path') {
        filledPath = filledPath.replace(`{${parameter.name}}`, encodeURIComponent(values[index]));
      } else if (values[index] !== null) {
        query.set(parameter.name, values[index]);
      }
    });
    const isForm = contentType === 'multipart/form-data';
    return { url: `${filledPath}?${query}`, body: isForm ? encodeForm(bodyValue) : bodyValue };
  });
}

it.each(OPERATIONS.map((operation) => [operation.name, operation]))(
  '%s survives generated input',
  async (_name, operation) => {
    const user = await server.signUp();
    const knownIds = [
      user.id,
      ...Object.values(await createUserData(user)),
      ...Object.values(TEST_ITEMS),
    ];

    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(operation, knownIds), async ({ url, body }) => {
        const response = await user.request(operation.method, url, { body });

        expect(response.status, server.logLines.slice(-2).join('')).toBeLessThan(500);
        expect(response.text).not.toMatch(/\bat .+\.[jt]s:\d+/);
      }),
      RUN_OPTIONS,
    );
  },
);

it('logs no token, email, note or search text', async () => {
  const user = await server.signUp();
  await createUserData(user);
  await user.get('/catalog?q=secretquery');

  const log = server.logLines.join('');

  expect(
    [user.token, user.email, PRIVATE_NOTE, 'secretquery'].filter((text) => log.includes(text)),
  ).toEqual([]);
});
