/** Generates changes to the valid input of a route, by the field types in its JSON Schema. */
import fc from 'fast-check';

// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '😀', '\u0301', '\u00a8', '\u202e', '\u0085', 'ﷺ', 'İß', 'a\r\nBcc: b@example.org',
  '%', '_', '\\', "'", '"', '""a', 'a*', 'a AND', 'NEAR(a b)', '{a}: ^b', '$&', '=1+1', '<b>', '..', '~',
  '__proto__', 'constructor', 'toString', 'draft', 'draft___', 'home', 'null', 'true',
  'x'.repeat(200), 'a '.repeat(100), 'W'.repeat(4000), '\n'.repeat(3998).padStart(3999, 'a').padEnd(4000, 'a'),
];
// prettier-ignore
const NUMBERS = [
  0, -1, 1, 0.5, 7, 20, 200, 999.99, 1440, 1e-7, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e21, -1e308,
  '0', '0.01', '999.99', '1e3', '999999999', '9'.repeat(30), 'NaN', '€', ',', '٣',
];
// prettier-ignore
const DATES = [
  '0000-01-01', '0099-12-31', '1900-01-01', '1970-01-01', '9999-12-31', '+010000-01-01', '2026-02-29',
  '2026-10-26', '2026-11-02', '2026-11-07', '2026-11-09', '2027-03-27', '2027-03-28', '2027-10-31', '2028-11-09',
];
const TIMES = ['00:00', '02:30', '07:00', '15:00', '23:59', '24:00', '7 pm'];
const SECONDS = ['', ':00', ':59.999', ':60', `:00.${'9'.repeat(40)}`];
const OFFSETS = ['', 'Z', '+01:00', '+23:59', '-23:59', '-00:00'];
// prettier-ignore
const STRUCTURES = [
  undefined, null, true, false, [], [[]], [null], ['a', 'b'], {}, {length: 1}, {toString: 1, valueOf: 1},
  JSON.parse('{"__proto__": {"role": "agency"}}'), {constructor: {prototype: {}}},
];

const pickOne = values => fc.constantFrom(...values);

const anyValue = fc.oneof(
  pickOne([...TEXTS, ...NUMBERS, ...DATES]),
  pickOne(STRUCTURES),
  fc.jsonValue({maxDepth: 2}),
);

const cursorValue = fc
  .tuple(
    pickOne(['', '', '~']),
    fc.array(pickOne([...TEXTS.slice(0, 12), ...NUMBERS, ...DATES]), {
      minLength: 1,
      maxLength: 5,
    }),
  )
  .map(
    ([prefix, keys]) =>
      prefix + Buffer.from(JSON.stringify(keys)).toString('base64url'),
  );

const dateTimeValue = fc
  .tuple(...[DATES, ['T'], TIMES, SECONDS, OFFSETS].map(pickOne))
  .map(parts => parts.join(''));

/** Returns values that mostly pass the field's own validation, so that they reach the use case. */
function createFieldValue(key, schema, ids) {
  const generators = [
    [/^cursor$/, cursorValue],
    [/^id$|Id$/, pickOne(ids)],
    [/^actual/, dateTimeValue],
    [/^(?:date|from|to|until|paidOn)$/, pickOne(DATES)],
    [/^(?:start|end)$/, pickOne(TIMES)],
    [/rate|fee|count|minutes|days|limit|version/i, pickOne(NUMBERS)],
  ];
  if (schema.enum || schema.type === 'boolean') {
    return pickOne(schema.enum ?? [true, false]);
  }
  return (
    generators.find(([pattern]) => pattern.test(key))?.[1] ??
    fc.oneof(
      pickOne(TEXTS),
      pickOne(['true', 'Nurse']),
      fc.string({unit: 'binary'}),
    )
  );
}

/** Lists `{path, schema}` for every field of `schema`, nested ones and the first item of each array included. */
export function listFields(schema, path = []) {
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) {
    return variants
      .filter(({type}) => type !== 'null')
      .flatMap(variant => listFields(variant, path));
  }
  const children = schema.items ? {0: schema.items} : (schema.properties ?? {});
  return [
    ...(path.length > 0 ? [{path, schema}] : []),
    ...Object.entries(children).flatMap(([key, child]) =>
      listFields(child, [...path, key]),
    ),
  ];
}

function replaceAtPath(target, [key, ...remainingPath], value) {
  if (key === undefined) {
    return value;
  }
  const copy = Object.assign(
    key === '0' ? [] : {},
    target instanceof Object ? target : {},
  );
  copy[key] = replaceAtPath(copy[key], remainingPath, value);
  return copy;
}

/** Generates copies of `input` in which one to three of `fields` are replaced. Id fields mostly get one of `ids`. */
export function createMutatedInput(input, fields, ids) {
  const mutation = fc.oneof(
    ...fields.map(({path, schema}) =>
      fc.tuple(
        fc.constant(path),
        fc.oneof(
          {weight: 3, arbitrary: createFieldValue(path.at(-1), schema, ids)},
          anyValue,
        ),
      ),
    ),
  );
  return fc
    .array(mutation, {minLength: 1, maxLength: 3})
    .map(mutations =>
      mutations.reduce(
        (result, [path, value]) => replaceAtPath(result, path, value),
        input,
      ),
    );
}
