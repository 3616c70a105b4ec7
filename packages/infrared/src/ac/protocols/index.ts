import type { AcFormat } from '../format';
import { AIRTON_FORMATS } from './airton';
import { AIRWELL_FORMATS } from './airwell';
import { AMCOR_FORMATS } from './amcor';
import { ARGO_FORMATS } from './argo';
import { BLUE_STAR_FORMATS } from './blue-star';
import { CARRIER_32_FORMATS } from './carrier-32';
import { CARRIER_64_FORMATS } from './carrier-64';
import { CHIGO_FORMATS } from './chigo';
import { CHIGO_48_FORMATS } from './chigo-48';
import { CHUNLAN_FORMATS } from './chunlan';
import { CONSUL_FORMATS } from './consul';
import { COOLIX_FORMATS } from './coolix';
import { CORONA_FORMATS } from './corona';
import { DAIKIN_FORMATS } from './daikin';
import { DAIKIN_160_FORMATS } from './daikin-160';
import { DAIKIN_176_FORMATS } from './daikin-176';
import { DELONGHI_40_FORMATS } from './delonghi-40';
import { DELONGHI_64_FORMATS } from './delonghi-64';
import { ELECTRA_FORMATS } from './electra';
import { ELECTROLUX_32_FORMATS } from './electrolux-32';
import { EUROM_FORMATS } from './eurom';
import { FUJITSU_FORMATS } from './fujitsu';
import { FUJITSU_64_FORMATS } from './fujitsu-64';
import { FUNIKI_FORMATS } from './funiki';
import { GREE_FORMATS } from './gree';
import { HAIER_FORMATS } from './haier';
import { HISENSE_FORMATS } from './hisense';
import { HITACHI_FORMATS } from './hitachi';
import { HITACHI_104_FORMATS } from './hitachi-104';
import { HITACHI_224_FORMATS } from './hitachi-224';
import { HOKKAIDO_FORMATS } from './hokkaido';
import { IKEDA_FORMATS } from './ikeda';
import { ISLANDAIRE_FORMATS } from './islandaire';
import { KOLIN_FORMATS } from './kolin';
import { LG_FORMATS } from './lg';
import { MCQUAY_FORMATS } from './mcquay';
import { MIDEA_FORMATS } from './midea';
import { MIRAGE_FORMATS } from './mirage';
import { MITSUBISHI_FORMATS } from './mitsubishi';
import { MITSUBISHI_136_FORMATS } from './mitsubishi-136';
import { MITSUBISHI_HEAVY_FORMATS } from './mitsubishi-heavy';
import { MITSUBISHI_HEAVY_CASSETTE_FORMATS } from './mitsubishi-heavy-cassette';
import { NEOCLIMA_FORMATS } from './neoclima';
import { OLIMPIA_FORMATS } from './olimpia';
import { PANASONIC_FORMATS } from './panasonic';
import { PANASONIC_32_FORMATS } from './panasonic-32';
import { PROFIO_FORMATS } from './profio';
import { REMKO_FORMATS } from './remko';
import { RHOSS_FORMATS } from './rhoss';
import { SAMSUNG_FORMATS } from './samsung';
import { SANYO_FORMATS } from './sanyo';
import { SANYO_72_FORMATS } from './sanyo-72';
import { SANYO_88_FORMATS } from './sanyo-88';
import { SHARP_FORMATS } from './sharp';
import { TCL_FORMATS } from './tcl';
import { TCL_96_FORMATS } from './tcl-96';
import { TECHNIBEL_FORMATS } from './technibel';
import { TOSHIBA_FORMATS } from './toshiba';
import { TOYOTOMI_FORMATS } from './toyotomi';
import { TROTEC_3200_FORMATS } from './trotec-3200';
import { TROTEC_3550_FORMATS } from './trotec-3550';
import { TRUMA_FORMATS } from './truma';
import { VOLTAS_FORMATS } from './voltas';
import { WHYNTER_FORMATS } from './whynter';
import { YORK_FORMATS } from './york';

export const AC_FORMATS: readonly AcFormat[] = [
  ...AIRTON_FORMATS,
  ...AIRWELL_FORMATS,
  ...AMCOR_FORMATS,
  ...ARGO_FORMATS,
  ...BLUE_STAR_FORMATS,
  ...CARRIER_32_FORMATS,
  ...CARRIER_64_FORMATS,
  ...CHIGO_FORMATS,
  ...CHIGO_48_FORMATS,
  ...CHUNLAN_FORMATS,
  ...CONSUL_FORMATS,
  ...COOLIX_FORMATS,
  ...CORONA_FORMATS,
  ...DAIKIN_FORMATS,
  ...DAIKIN_160_FORMATS,
  ...DAIKIN_176_FORMATS,
  ...DELONGHI_40_FORMATS,
  ...DELONGHI_64_FORMATS,
  ...ELECTRA_FORMATS,
  ...ELECTROLUX_32_FORMATS,
  ...EUROM_FORMATS,
  ...FUJITSU_FORMATS,
  ...FUJITSU_64_FORMATS,
  ...FUNIKI_FORMATS,
  ...GREE_FORMATS,
  ...HAIER_FORMATS,
  ...HISENSE_FORMATS,
  ...HITACHI_FORMATS,
  ...HITACHI_104_FORMATS,
  ...HITACHI_224_FORMATS,
  ...HOKKAIDO_FORMATS,
  ...IKEDA_FORMATS,
  ...ISLANDAIRE_FORMATS,
  ...KOLIN_FORMATS,
  ...LG_FORMATS,
  ...MCQUAY_FORMATS,
  ...MIDEA_FORMATS,
  ...MIRAGE_FORMATS,
  ...MITSUBISHI_FORMATS,
  ...MITSUBISHI_136_FORMATS,
  ...MITSUBISHI_HEAVY_FORMATS,
  ...MITSUBISHI_HEAVY_CASSETTE_FORMATS,
  ...NEOCLIMA_FORMATS,
  ...OLIMPIA_FORMATS,
  ...PANASONIC_FORMATS,
  ...PANASONIC_32_FORMATS,
  ...PROFIO_FORMATS,
  ...REMKO_FORMATS,
  ...RHOSS_FORMATS,
  ...SAMSUNG_FORMATS,
  ...SANYO_FORMATS,
  ...SANYO_72_FORMATS,
  ...SANYO_88_FORMATS,
  ...SHARP_FORMATS,
  ...TCL_FORMATS,
  ...TCL_96_FORMATS,
  ...TECHNIBEL_FORMATS,
  ...TOSHIBA_FORMATS,
  ...TOYOTOMI_FORMATS,
  ...TROTEC_3200_FORMATS,
  ...TROTEC_3550_FORMATS,
  ...TRUMA_FORMATS,
  ...VOLTAS_FORMATS,
  ...WHYNTER_FORMATS,
  ...YORK_FORMATS,
];
