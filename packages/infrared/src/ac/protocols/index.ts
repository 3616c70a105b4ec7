import type { AcFormat } from '../format';
import { COOLIX_FORMATS } from './coolix';
import { DAIKIN_FORMATS } from './daikin';
import { GREE_FORMATS } from './gree';
import { MITSUBISHI_FORMATS } from './mitsubishi';
import { PANASONIC_FORMATS } from './panasonic';

export const AC_FORMATS: readonly AcFormat[] = [
  ...COOLIX_FORMATS,
  ...DAIKIN_FORMATS,
  ...GREE_FORMATS,
  ...MITSUBISHI_FORMATS,
  ...PANASONIC_FORMATS,
];
