/** The formats of the manufacturers that build most units sold under other names. */
export const COMMON_FORMATS: readonly string[] = ['coolix', 'gree'];

/** Further guesses for a brand that resells, likeliest first. */
export const OTHER_RESOLD_FORMATS: readonly string[] = ['mitsubishi', 'panasonic', 'daikin-280'];

/** Formats of one manufacturer. A brand that uses one of a group is likely to use the others. */
export const MANUFACTURER_FORMATS: readonly (readonly string[])[] = [
  ['gree', 'gree-128', 'gree-35'],
];
