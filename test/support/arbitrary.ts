import fc from 'fast-check';

const AWKWARD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    "'",
    '"',
    '$1',
    '<b>',
    '../..',
    ':*',
    '&|!(',
  ],
  ...['__proto__', 'constructor', 'null', 'NaN', '-1', '0', '1e99', '99999999999999999999', '1.5'],
  ...['0000-01-01', '9999-12-31', '0000-01-01T00:00:00.000Z', 'Juan 3:16', 'G', '🙏'.repeat(50)],
  'x'.repeat(3000),
];
const AWKWARD_NUMBERS = [-1, 0, 1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER];

const anyText = fc.oneof(fc.constantFrom(...AWKWARD_TEXTS), fc.string({ unit: 'binary' }));
const anyInstant = fc
  .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

function fitting(schema, ids) {
  const { type, format, pattern, minimum, maximum, maxLength, properties, required = [] } = schema;
  const part = (inner) => arbitraryOf(inner, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(part));
  if (Array.isArray(type)) return fc.oneof(...type.map((one) => part({ ...schema, type: one })));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.items) return fc.array(part(schema.items), { maxLength: 3 });
  if (properties) {
    const fields = Object.entries(properties).map(([name, field]) => [name, part(field)]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  if (format === 'uuid')
    return fc.oneof(fc.uuid(), { arbitrary: fc.constantFrom(...ids), weight: 4 });
  if (format === 'date-time') return anyInstant;
  if (format === 'date') return anyInstant.map((instant) => instant.slice(0, 10));
  if (pattern && !pattern.includes('(?'))
    return fc.stringMatching(new RegExp(pattern, 'u'), { size: 'medium' });
  if (type === 'string') return anyText.map((text) => text.slice(0, maxLength));
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  if (type === 'integer' || type === 'number') {
    return fc.constantFrom(minimum ?? -1e308, maximum ?? 1e308, ...AWKWARD_NUMBERS);
  }
  return fc.jsonValue();
}

/** Values for a JSON schema: mostly extreme ones that fit it, with `ids` among the UUIDs. */
export const arbitraryOf = (schema, ids) =>
  fc.oneof({ arbitrary: fitting(schema, ids), weight: 30 }, anyText, fc.jsonValue());

/** A sound value, with some of its fields replaced. */
export const variationsOf = (sound, schema, ids) =>
  fitting({ ...schema, required: [] }, ids).map((changes) => ({ ...sound, ...changes }));
