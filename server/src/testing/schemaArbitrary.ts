import fc from 'fast-check';

import { OPENAPI_DOCUMENT } from './openApiOperations';

const EDGE_VALUES = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  '🧱',
  `<script>'; --%_\\`,
  '__proto__',
  'x'.repeat(5000),
  '-1',
  '1e999',
  'NaN',
  '0000-00-00',
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '99999999999999999999',
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  -1e308,
  true,
  null,
  [],
  {},
];
const invalidValue = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ maxDepth: 1 }));
const recentInstant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2027-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function createStringArbitrary(schema, knownIds) {
  switch (schema.format) {
    case 'uuid':
      return fc.oneof(fc.constantFrom(...knownIds), fc.uuid({ version: 4 }));
    case 'date-time':
      return recentInstant;
    case 'date':
      return recentInstant.map((instant) => instant.slice(0, 10));
    case 'email':
      return fc.emailAddress();
    case 'binary':
      return fc
        .oneof(fc.uint8Array(), fc.string())
        .map((content) => new File([content], 'file.csv'));
    default:
      return schema.pattern
        ? fc.stringMatching(new RegExp(schema.pattern))
        : fc.string({ unit: 'binary', minLength: schema.minLength, maxLength: schema.maxLength });
  }
}

function createValidArbitrary(schema, knownIds) {
  const createChild = (childSchema) => createSchemaArbitrary(childSchema, knownIds);
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return createValidArbitrary(OPENAPI_DOCUMENT.components.schemas[name], knownIds);
  }
  if (alternatives) {
    return fc.oneof(...alternatives.map(createChild));
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object': {
      const properties = Object.entries(schema.properties ?? {});
      const fields = Object.fromEntries(
        properties.map(([name, child]) => [name, createChild(child)]),
      );
      return fc.record(fields, { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 5 });
    case 'string':
      return createStringArbitrary(schema, knownIds);
    case 'integer':
    case 'number':
      return fc.integer({ min: schema.minimum ?? -1, max: schema.maximum ?? 2 ** 31 - 1 });
    default:
      return fc.boolean();
  }
}

/**
 * Generates values that mostly follow `schema`, with an invalid value at any depth, so that
 * requests also get past validation. `knownIds` lets them reach stored rows.
 */
export function createSchemaArbitrary(schema, knownIds) {
  return fc.oneof(
    { weight: 6, arbitrary: createValidArbitrary(schema, knownIds) },
    { weight: 1, arbitrary: invalidValue },
  );
}
