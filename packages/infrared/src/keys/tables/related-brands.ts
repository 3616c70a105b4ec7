// Model-labelled from general knowledge. Every list of brands is comma-separated.
import type { ApplianceType } from '@hearthbeam/contract';
import { splitBrandList } from '../../brands';

export interface BrandRelation {
  brand: string;
  /** The brands whose sets `brand` is likely to use. */
  sourceBrands: string[];
}

/** For each maker or platform, the other brands that its appliances are sold under. */
const BRANDS_BY_MAKER: Partial<Record<ApplianceType, Record<string, string>>> = {
  tv: {
    Vestel: `Alba, Andersson, Bush, Celcus, Continental Edison, Daewoo, Digihome, Dual,
      EdenWood, Essentiel B, Finlux, Gogen, Goodmans, Hanseatic, Hitachi, Horizon, Hyundai, JVC,
      Kendo, Kunft, Linsar, Logik, Luxor, Medion, Mitchell & Brown, Nabo, Nokia, Nordmende,
      Oceanic, ok., Orava, Panasonic, Polaroid, Prosonic, Qilive, Regal, Saba, Salora,
      Schaub Lorenz, SEG, Selecline, Technika, Techwood, Telefunken, Toshiba, Walker`,
    Roku: `AOC, Atvio, Element, Hisense, Hitachi, Insignia, JVC, Magnavox, Onn, Philco, Philips,
      RCA, Sanyo, Sharp, TCL, Westinghouse`,
    'Fire TV': 'Amazon, Element, Insignia, Pioneer, Toshiba, Westinghouse',
    Funai: 'Durabrand, Emerson, Magnavox, Sanyo, Sylvania, Symphonic',
    TCL: 'FFalcon, GE, iFFALCON, Nikai, ProScan, RCA, Semp, Thomson',
    Hisense: 'BGH, Devant, Loewe, Sharp, Toshiba, Vidaa, Vu, ハイセンス',
    Skyworth: 'Coocaa, Metz, Strong',
    Changhong: 'CHiQ',
    Cello: 'Ferguson',
    Blaupunkt: 'e-motion, JMB, Technika, UMC',
    Grundig: 'Arçelik, Beko',
    LG: 'GoldStar, Zenith',
    Philips: 'AOC, Loewe, Magnavox, TechniSat',
    Xiaomi: 'Mi, Redmi',
    Panasonic: 'Quasar, パナソニック',
    Sharp: 'シャープ',
    Sony: 'ソニー',
    Toshiba: 'Regza, 東芝',
  },
  speaker: {
    Onkyo: 'Integra, Pioneer',
    Panasonic: 'Technics',
    Denon: 'Marantz',
    'Harman Kardon': 'Infinity, JBL',
    Edifier: 'AirPulse',
    Creative: 'Sound Blaster',
    Sherwood: 'Insignia',
    Philips: 'Magnavox',
    Pioneer: 'Optimus',
    Klipsch: 'Jamo',
    Roku: 'Onn',
  },
  fan: {
    Holmes: 'Bionaire, Sunbeam',
    KDK: 'Panasonic',
    Tefal: 'Calor, Rowenta',
    Woozoo: 'Iris Ohyama',
    Midea: 'Arctic King, Comfee, OmniBreeze, Pelonis',
    Lasko: 'Air King',
  },
};

/** The store and budget brands of one market, which buy from the same few factories. */
const BRANDS_BY_MARKET: Partial<Record<ApplianceType, Record<string, string>>> = {
  tv: {
    Europe: `Akai, Baird, Blaupunkt, Brandt, Bush, Cello, Continental Edison, Crown, Denver,
      DYON, Engel, Grandin, Kiano, Kruger & Matz, Lenco, Majestic, Manta, Medion, Nevir,
      Reflexion, Schneider, Sencor, Smart Tech, Strong, Sweex, TD Systems, Tevion, Trevi, United,
      Vivax, Xoro`,
    'North America': `Apex, Avera, Bolva, Caixun, Coby, Craig, Curtis, Dynex, Element, Emerson,
      Furrion, GPX, Insignia, Jensen, Naxa, Onn, Polaroid, ProScan, RCA, Sansui, Sceptre,
      Seiki, SunBrite, Supersonic, Sylvox, Viore, Westinghouse`,
    'Australia and New Zealand': `Akai, AWA, Bauhn, Dick Smith, EKO, Elitelux, Englaon, GVA,
      Kogan, Neo, Palsonic, Platinum, Soniq, TEAC, Veon, Viano`,
    'Eastern Europe': `BBK, DEXP, Digma, Erisson, Harper, Hyundai, Kivi, Mystery, Polar, Rolsen,
      Shivaki, Starwind, Supra`,
  },
};

export function listBrandRelations(type: ApplianceType): BrandRelation[] {
  return [
    ...Object.entries(BRANDS_BY_MAKER[type] ?? {}).flatMap(([maker, brands]) =>
      splitBrandList(brands).map(brand => ({ brand, sourceBrands: [maker] })),
    ),
    ...Object.values(BRANDS_BY_MARKET[type] ?? {})
      .map(splitBrandList)
      .flatMap(sourceBrands => sourceBrands.map(brand => ({ brand, sourceBrands }))),
  ];
}
