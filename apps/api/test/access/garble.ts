// Input that is nearly right gets furthest, so a sound value is made from the schema and then spoilt in one place.
import fc from 'fast-check';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const asCursor = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('base64url');
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const ODD_DATES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
  '+275760-09-13T00:00:00.000Z',
  '0000-01-01',
  '2027-02-30',
];

export const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '<b>',
    '&|!:*(',
    '{{x}}',
    '\u05b8',
    '😀',
  ),
  fc.constantFrom(
    '__proto__',
    'constructor',
    '-1',
    '0',
    '1e999',
    '4294967296',
    'NaN',
    NIL_ID,
    'א'.repeat(3_000),
    ...ODD_DATES,
  ),
  fc.string({ unit: 'binary', maxLength: 12 }),
);
const oddNumber = fc.constantFrom(-1, 0, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e14, 1e308, -1e308);
export const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(null, undefined, true, [], [null], [[]], {}, { length: 1e9 }, { toString: null }),
);
// A cursor is a JSON list of sort keys, most often a time, a number or a text and then an id.
const sortKey = fc.oneof(fc.constantFrom(...ODD_DATES), oddText, oddNumber);
const oddCursor = fc
  .oneof(sortKey, fc.tuple(sortKey, fc.constant(NIL_ID)), fc.tuple(sortKey, sortKey, fc.constant(NIL_ID)))
  .map(asCursor);

function soundText(schema: Schema, ids: string[]): fc.Arbitrary<string> {
  const [least, patterns] = [schema.minLength ?? 0, JSON.stringify(schema)];
  if (schema.format === 'uuid' || patterns.includes('[1-8][0-9a-fA-F]{3}')) return fc.constantFrom(...ids);
  if (schema.format === 'date-time') return fc.constantFrom('2027-11-10T10:00:00Z', ...ODD_DATES);
  if (schema.format === 'date') return fc.constantFrom('2027-12-01', '9999-12-31');
  if (schema.contentEncoding === 'base64') return fc.constant('A'.repeat(Math.max(4, least)));
  return fc.constant('a'.repeat(Math.min(Math.max(8, least), schema.maxLength ?? 8)));
}

function sound(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => sound(choice, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        sound(field as Schema, ids),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [], noNullPrototype: true });
    }
    case 'array':
      return fc.array(sound(schema.items as Schema, ids), {
        minLength: schema.minItems,
        maxLength: (schema.minItems ?? 0) + 1,
      });
    case 'string':
      return soundText(schema, ids);
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? 0, schema.maximum ?? 2 ** 31);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** The value with one part replaced, at any depth, mostly by something of the same type. */
function spoil(value: unknown, names: string[] = []): fc.Arbitrary<unknown> {
  if (typeof value === 'string') return fc.oneof(oddText, oddText, oddValue);
  if (typeof value === 'number') return fc.oneof(oddNumber, oddValue);
  const parts = [...new Set([...names, ...Object.keys(value ?? {})])];
  if (parts.length === 0) return oddValue;
  return fc.constantFrom(...parts).chain((name) => {
    const part = name === 'cursor' ? oddCursor : spoil(Object(value)[name]);
    return part.map((spoilt) => Object.assign(Array.isArray(value) ? [] : {}, value, { [name]: spoilt }));
  });
}

/** `ids` name real rows, of any kind. `base` is an input that is known to succeed. */
export function garbledInputs(input: z.ZodType, ids: string[], base?: unknown): fc.Arbitrary<unknown> {
  const schema = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });
  const generated = sound(schema, ids);
  const start = base ? fc.oneof(generated, fc.constant(base), fc.constant(base)) : generated;
  return fc.oneof(
    { weight: 6, arbitrary: start.chain((value) => spoil(value, Object.keys(schema.properties ?? {}))) },
    { weight: 2, arbitrary: generated },
    { weight: 1, arbitrary: oddValue },
  );
}

/** An offer with one line dropped, doubled or cut short, or one word of a line replaced. */
export function garbledOffers(offer: string): fc.Arbitrary<string> {
  const lines = offer.split('\r\n');
  return fc.tuple(fc.nat(lines.length - 1), fc.nat(), oddText).chain(([at, place, odd]) => {
    const line = lines[at] ?? '';
    const words = line.split(/([ :=/])/);
    const reworded = words.with((2 * place) % (words.length + 1), odd).join('');
    return fc
      .constantFrom([], [line, line], [line.slice(0, place % (line.length + 1))], [reworded], [reworded])
      .map((replacement) => lines.toSpliced(at, 1, ...replacement).join('\r\n'));
  });
}
