const INVALID_VALUES = {
  string: ['a\u0000b', '', 'x'.repeat(3000), '9999-12-31T23:59:59Z', null, 7, {}],
  number: [-1, 0.5, 2 ** 15, 2 ** 31, 2 ** 63, 1e308, -1e308, 5e-324, Infinity, null, '7'],
  boolean: [null, 'yes'],
  object: [null, 'text', [], {}],
};

/** Yields `[description, variant]`: copies of `input` in which one value, at any depth, is replaced by an invalid one. */
export function* generateVariants(input) {
  for (const [key, value] of Object.entries(input)) {
    const replaceValue = (replacement) => Object.assign(structuredClone(input), { [key]: replacement });
    for (const invalidValue of INVALID_VALUES[typeof value]) {
      yield [`${key} = ${stringifyJson(invalidValue).slice(0, 30)}`, replaceValue(invalidValue)];
    }
    if (typeof value !== 'object') continue;
    for (const [description, variant] of generateVariants(value))
      yield [`${key}.${description}`, replaceValue(variant)];
  }
}

/** Like JSON.stringify, but writes Infinity as a literal that JSON.parse overflows on. */
export function stringifyJson(value) {
  return JSON.stringify(value, (_, item) => (item === Infinity ? '<Infinity>' : item)).replace(
    '"<Infinity>"',
    '1e999',
  );
}
