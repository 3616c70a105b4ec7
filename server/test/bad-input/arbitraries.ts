import fc from 'fast-check';

export const MALFORMED_VALUES = [
  null,
  '',
  'a\u0000',
  'constructor',
  '__proto__',
  'x'.repeat(20_000),
  -1,
  2 ** 40,
  [],
  {},
];

export function createNestedJson(depth: number) {
  return '['.repeat(depth) + ']'.repeat(depth);
}

/** Yields the path of every part of `value`, at any depth. */
export function* generatePaths(value: unknown): Generator<string[]> {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, part] of Object.entries(value)) {
    yield [key];
    for (const path of generatePaths(part)) yield [key, ...path];
  }
}

/** Returns a copy of `value` in which the part at `path` is what `replace` makes of it. */
export function replacePart(value, [key, ...rest]: string[], replace: (part: unknown) => unknown) {
  if (key === undefined) return replace(value);
  return Object.assign(structuredClone(value ?? {}), {
    [key]: replacePart(value?.[key], rest, replace),
  });
}

const valueArbitrary = fc.oneof(
  fc.constantFrom(...MALFORMED_VALUES, '\ud800', JSON.parse(createNestedJson(25))),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.maxSafeInteger(),
  fc.json().map(text => JSON.parse(text)),
);

/** A nearly valid string gets further into a parser than a random one. */
const editArbitrary = fc
  .tuple(fc.nat(), fc.nat(3), fc.oneof(fc.string({ unit: 'binary-ascii' }), fc.nat().map(String)))
  .map(([position, removedCount, insertedText]) => (part: unknown) => {
    const text = typeof part === 'string' ? part : '';
    const index = position % (text.length + 1);
    return text.slice(0, index) + insertedText + text.slice(index + removedCount);
  });

/** Copies of `valid` that differ in one part. `optionalPaths` names parts that it does not have. */
export function createMutationArbitrary(valid: object, optionalPaths: string[][] = []) {
  const replaceArbitrary = valueArbitrary.map(value => () => value);
  return fc
    .tuple(
      fc.constantFrom(...generatePaths(valid), ...optionalPaths),
      fc.oneof(replaceArbitrary, editArbitrary),
    )
    .map(([path, replace]) => replacePart(valid, path, replace))
    .filter(mutation => JSON.stringify(mutation) !== JSON.stringify(valid));
}
