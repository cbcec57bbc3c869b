import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SCHEMA_FILE = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'redux/api/generated';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'] as const;

type JsonSchema = Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>> & {
  $ref?: string;
  allOf?: JsonSchema[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
};

const schemas: Record<string, JsonSchema> = JSON.parse(await readFile(SCHEMA_FILE, 'utf8'))
  .components.schemas;

/** Returns `schema` and every schema that it references or combines. */
function flattenSchema(schema: JsonSchema): JsonSchema[] {
  const referenced = schemas[schema.$ref?.split('/').at(-1) ?? ''];
  const members = [referenced ?? [], schema.allOf ?? [], schema.anyOf ?? []].flat();
  return [schema, ...members.flatMap(flattenSchema)];
}

function omitEmptyValues(entries: [string, object][]): object {
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function getFieldLimits(field: JsonSchema): object {
  return Object.fromEntries(
    flattenSchema(field).flatMap((member) =>
      LIMIT_KEYWORDS.filter((keyword) => keyword in member).map((keyword) => [
        keyword,
        member[keyword],
      ]),
    ),
  );
}

function getSchemaLimits(schema: JsonSchema): object {
  const fields = flattenSchema(schema).flatMap((member) => Object.entries(member.properties ?? {}));
  return omitEmptyValues(fields.map(([name, field]) => [name, getFieldLimits(field)]));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: '@/redux/api/baseApi',
  apiImport: 'baseApi',
  exportName: 'studshelfApi',
  outputFile: `${OUTPUT_DIRECTORY}/studshelfApi.ts`,
  hooks: { queries: true, lazyQueries: true, mutations: true },
  encodePathParams: true,
  useUnknown: true,
});

const limits = omitEmptyValues(
  Object.entries(schemas).map(([name, schema]) => [name, getSchemaLimits(schema)]),
);
await writeFile(
  `${OUTPUT_DIRECTORY}/fieldLimits.ts`,
  `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`.\n` +
    `export const FIELD_LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
