/** The formats of Midea, Gree, TCL and AUX, which build most units sold under other names. */
export const COMMON_FORMATS: readonly string[] = ['coolix', 'gree', 'tcl', 'electra'];

/** Further guesses for a brand that resells, likeliest first. */
export const OTHER_RESOLD_FORMATS: readonly string[] = [
  'midea',
  'chigo',
  'hisense-168',
  'haier-112',
  'mirage',
  'galanz',
  'gree-128',
  'gree-35',
  'coolix-144',
  'neoclima',
  'vestel',
  'airton',
  'technibel',
  'hisense-48',
];

/** Formats of one manufacturer. A brand that uses one of a group is likely to use the others. */
export const MANUFACTURER_FORMATS: readonly (readonly string[])[] = [
  ['coolix', 'midea', 'coolix-144'],
  ['chigo', 'neoclima', 'chigo-48'],
  ['hisense-168', 'hisense-48'],
  ['haier-112', 'haier-176', 'haier-160', 'haier-72'],
  ['argo-90', 'argo-48'],
  ['airwell', 'sanyo-88'],
  ['daikin-64', 'daikin-128', 'carrier-128'],
  ['delonghi-64', 'delonghi-40', 'whynter'],
];
