/** The format ids that each brand is known to use, likeliest first. Keys are display names. */
export const BRAND_FORMATS: Readonly<Record<string, readonly string[]>> = {
  Carrier: ['coolix'],
  Daikin: ['daikin-280', 'daikin-216', 'daikin-152'],
  Gree: ['gree', 'gree-128'],
  Midea: ['coolix'],
  Mitsubishi: ['mitsubishi'],
  'Mitsubishi Electric': ['mitsubishi'],
  Panasonic: ['panasonic'],
};
