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
  ['hisense-168', 'hisense-48', 'hisense-112'],
  ['haier-112', 'haier-176', 'haier-160', 'haier-72'],
  ['argo-90', 'argo-48'],
  ['airwell', 'sanyo-88'],
  ['daikin-64', 'daikin-128', 'carrier-128'],
  ['delonghi-64', 'delonghi-40', 'whynter'],
];

/**
 * For each format, the brands that probably use it because its manufacturer owns or supplies them.
 * These are model-labelled guesses, and rank after a brand's entries in `BRAND_FORMATS`.
 */
export const PRESUMED_BRANDS: Readonly<Record<string, string>> = {
  'daikin-64': 'Acson, McQuay, York',
  'daikin-128': 'Acson, McQuay',
  fujitsu: 'Atlantic, Fuji Electric, Fuji Furukawa, Hiyasu',
  panasonic: 'National',
  'panasonic-32': 'National',
  sharp: 'Bosch',
  vestel: 'Finlux, Regal, SEG, Telefunken, Vestfrost',
  'haier-112': 'Aqua, Candy, Casarte, Fisher & Paykel, GE, HEC, Hoover, Leader, Tadiran',
  lg: 'Arçelik, GE, GoldStar, Kenmore',
  'lg-inverter': 'GoldStar',
  'hisense-168': `Atma, Ballu, Brastemp, Gorenje, Noblex, Ronshen, Royal Clima, Sansei, Siam,
    Zanussi`,
  mirage: 'Changhong, CHiQ',
  midea: 'Arctic King, Bryant, Comfort-Aire, Frigidaire, Payne, Perfect Aire, Toshiba',
  coolix: `Ariston, Baxi, BGH, Buderus, Clivet, Colmo, Condura, Dantex, Ferroli, Hokkaido, Immergas,
    Kentatsu, Komeco, Lessar, MDV, Mundoclima, Rinnai, Surrey, Vivax`,
  gree: `Aermec, Argo, Braemar, General Climate, Heiwa, Inventor, Kinghome, Kitano, Kolin, Sinclair,
    Syen, Wilfa`,
  tcl: 'Axioma, Britânia, Daichi, Della, iFFALCON, Kogan, Philco, RCA, Semp, Thomson',
  electra: 'Agratto, Olmo, Sevra',
  chigo: 'Komeco, Qlima, Zibro',
};
