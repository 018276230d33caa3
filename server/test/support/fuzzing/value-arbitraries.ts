import fc from 'fast-check';
import { resolveSchema, type JsonSchema } from '../api-operations.js';

/** Supplies the values that depend on the server's data, or undefined to follow the schema. */
export type FieldResolver = (name: string, schema: JsonSchema) => fc.Arbitrary<unknown> | undefined;

const TEXTS = [
  'Book venue',
  ' 会議\r\n',
  'לקנות 2 כבלים!',
  `%_\\'"<b>$1{}`,
  'a\u0001\u202e',
  '123456',
];
const DATES = ['2027-03-10', '2028-02-29', '0001-01-01', '0099-12-31', '9999-12-31'];
const INSTANTS = [
  '2027-03-10T09:00:00.000Z',
  '2027-03-10T09:00:00.123456789+14:00',
  '1900-01-01T00:00:00Z',
  '9998-12-31T23:59:59.999Z',
];
const LIMIT_VALUE_GROUPS: unknown[][] = [
  [null, true, [], [null], {}, { id: null }],
  [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e300, -1e300, 1e-300],
  ['', ' ', '\0', 'a\0b', '\ud83d', 'a'.repeat(40_000), '🌱'.repeat(2001), 'constructor'],
  ['2027-02-31', '0000-01-01', '2027-03-10T24:00:60Z', '00000000-0000-0000-0000-000000000000'],
];

/** Values of the wrong type, or at and past the limits of JSON, the schemas and PostgreSQL. */
export const LIMIT_ARBITRARY = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...LIMIT_VALUE_GROUPS.flat()) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

function createStringArbitrary({ format, pattern, maxLength = 100 }: JsonSchema) {
  if (format === 'date') return fc.constantFrom(...DATES);
  if (format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...TEXTS, '🌱'.repeat(maxLength)) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength }) },
  );
}

function createNumberArbitrary({ type, minimum = -(2 ** 53), maximum = 2 ** 53 }: JsonSchema) {
  const range = { min: Math.max(minimum, -5), max: Math.min(maximum, Math.max(minimum, 0) + 20) };
  return fc.oneof(
    fc.constantFrom(minimum, maximum),
    type === 'integer' ? fc.integer(range) : fc.double({ ...range, noNaN: true }),
  );
}

/** Returns values that satisfy the schema. `name` is that of the field that holds them. */
export function createValidArbitrary(
  reference: JsonSchema,
  resolveField: FieldResolver,
  name = '',
): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const createChild = (child: JsonSchema, childName = name) =>
    createValidArbitrary(child, resolveField, childName);
  const resolved = resolveField(name, schema);
  if (resolved) return resolved;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map((variant) => createChild(variant)));

  switch (schema.type) {
    case 'object': {
      const { properties = {}, required = [] } = schema;
      const fields = Object.entries(properties).map(([key, child]) => [
        key,
        // Half of the optional fields are absent, so that one field's refusal hides few others.
        required.includes(key)
          ? createChild(child, key)
          : fc.oneof(fc.constant(undefined), createChild(child, key)),
      ]);
      return fc.record(Object.fromEntries(fields));
    }
    case 'array': {
      const minLength = schema.minItems ?? 0;
      return fc.array(createChild(schema.items ?? {}), { minLength, maxLength: minLength + 3 });
    }
    case 'string':
      return createStringArbitrary(schema);
    case 'integer':
    case 'number':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.jsonValue({ maxDepth: 2 });
  }
}

/** Returns copies of `value` in which one field, at any depth, is absent or a limit value. */
export function createCorruptArbitrary(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.option(LIMIT_ARBITRARY, { nil: undefined, freq: 10 });
  if (typeof value !== 'object' || value === null) return replacement;
  const copies = Object.entries(value).map(([key, child]) =>
    createCorruptArbitrary(child).map((corrupted) =>
      Object.assign(structuredClone(value), { [key]: corrupted }),
    ),
  );
  return fc.oneof(replacement, ...copies, ...copies);
}
