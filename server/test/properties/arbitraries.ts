import { readFileSync } from 'node:fs';
import fc from 'fast-check';

export const SEED = 20270110;

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  minimum?: number;
  maximum?: number;
}

export interface Operation {
  operationId: string;
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema } | undefined> };
}

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
};

/** Values that pass the rules a schema cannot express, by field name. `uuid` holds the ids of stored rows. */
export type KnownValues = Record<string, unknown[]>;

const UUID = '00000000-0000-4000-8000-000000000000';
const INSTANT = '2027-01-15T18:00:00.000Z';
const EXTREME_INSTANTS = [
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00+23:59', '1000-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ...['2027-02-30T00:00:00Z', '+275760-09-13T00:00:00Z', `2027-01-15T18:00:00.${'9'.repeat(200)}Z`],
];
const EXTREME_DATES = ['0000-01-01', '2000-01-01', '2999-12-31', '9999-12-31', '2027-02-30'];
const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308, 5e-324];
const UNUSUAL_TEXTS = [
  ...['', ' ', '\0', 'abc\0def', 'abc\ud83d', '\udc00abc', '\u202e\u0301\u200d', 'İıẞﷺ', '🎻'.repeat(80)],
  ...['%_\\', `'"; --`, '(a[*+?{', '{a,"b}', '__proto__', 'NaN', 'a'.repeat(99), 'a '.repeat(1500)],
];

const unusualValues = fc.oneof(
  fc.constantFrom(...UNUSUAL_TEXTS),
  fc.constantFrom(...EXTREME_NUMBERS),
  fc.constantFrom<unknown>(...EXTREME_INSTANTS, ...EXTREME_DATES, UUID, null, true, [], [[]], {}),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** Sort keys in the shapes that the lists use, with values that no page produces, and malformed cursors. */
export const FORGED_CURSORS = [
  ...EXTREME_NUMBERS.flatMap((number) => [
    [number],
    [true, number, UUID],
    [number, INSTANT, UUID],
    [number, [INSTANT, UUID]],
  ]),
  ...EXTREME_INSTANTS.flatMap((instant) => [
    [instant, UUID],
    [true, instant, UUID],
    [1, instant, UUID],
    [0, [instant, UUID]],
  ]),
  [INSTANT, '\0'],
  null,
]
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'))
  .concat('', '%00', 'W10', 'A'.repeat(501));

/** Mostly valid values, at the schema's bounds too, so that the handler runs. */
function createValues(schema: JsonSchema, known: KnownValues, name = ''): fc.Arbitrary<unknown> {
  if (schema.$ref)
    return createValues(openApiDocument.components.schemas[schema.$ref.split('/').pop()!]!, known, name);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((item) => createValues(item, known, name)));
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(
      ([key, field]) => [key, createValues(field, known, key)] as const,
    );
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.items) return fc.array(createValues(schema.items, known, name), { maxLength: 3 });
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  const knownValues = known[name];
  const scalars = createScalars(schema, known);
  return knownValues ? fc.oneof({ weight: 4, arbitrary: fc.constantFrom(...knownValues) }, scalars) : scalars;
}

function createScalars(schema: JsonSchema, known: KnownValues): fc.Arbitrary<unknown> {
  const { minimum: min = -(2 ** 53 - 1), maximum: max = 2 ** 53 - 1 } = schema;
  if (schema.format === 'uuid') return fc.constantFrom(...known.uuid!, UUID);
  if (schema.format === 'date') return fc.constantFrom('2027-01-15', '2027-01-20', ...EXTREME_DATES);
  if (schema.format === 'date-time') return fc.constantFrom(INSTANT, ...EXTREME_INSTANTS);
  switch ([schema.type].flat()[0]) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
    case 'number':
      return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
    default:
      return fc.oneof(
        { weight: 2, arbitrary: fc.constantFrom('Gece Vapuru', 'Maçka') },
        fc.constantFrom(...UNUSUAL_TEXTS),
        fc.string({ unit: 'binary' }),
      );
  }
}

/** Values of `schema`; in a third of them, one field or the whole value is replaced by an unusual one. */
export function createMutatedValues(schema: JsonSchema, known: KnownValues): fc.Arbitrary<unknown> {
  const values = createValues(schema, known);
  const mutatedValues = fc.tuple(values, fc.nat(), unusualValues).map(([value, index, replacement]) => {
    const keys = Object.keys(value ?? {});
    const key = keys[index % (keys.length + 1)];
    return key === undefined ? replacement : { ...(value as object), [key]: replacement };
  });
  return fc.oneof({ weight: 2, arbitrary: values }, mutatedValues);
}

/** JSON text of `values`, sometimes truncated or holding a number that overflows a double. */
export function createJsonTexts(values: fc.Arbitrary<unknown>): fc.Arbitrary<string> {
  const texts = values.map((value) => JSON.stringify(value));
  return fc.oneof(
    { weight: 10, arbitrary: texts },
    fc.tuple(texts, fc.nat()).map(([text, index]) => text.slice(0, index % text.length)),
    texts.map((text) => text.replace(/:-?\d[\d.]*/, ':1e999')),
  );
}
