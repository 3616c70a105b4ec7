import type { ApplianceType } from '@hearthbeam/contract';

/** For each maker or platform, the other brands that its appliances are sold under. */
export const RELATED_BRANDS: Partial<Record<ApplianceType, Record<string, string>>> = {
  tv: {
    Vestel: `Alba, Bush, Celcus, Continental Edison, Daewoo, Digihome, Dual, EdenWood, Essentiel B,
      Finlux, Gogen, Goodmans, Hanseatic, Hitachi, Horizon, Hyundai, JVC, Kendo, Linsar, Logik, Luxor,
      Medion, Nordmende, Orava, Panasonic, Polaroid, Regal, Salora, SEG, Technika, Techwood,
      Telefunken, Toshiba`,
    Roku: `Element, Hisense, Hitachi, Insignia, JVC, Magnavox, Onn, Philips, RCA, Sanyo, Sharp, TCL,
      Westinghouse`,
    'Fire TV': 'Amazon, Element, Insignia, Pioneer, Toshiba, Westinghouse',
    Funai: 'Emerson, Magnavox, Sanyo, Sylvania, Symphonic',
    TCL: 'iFFALCON, RCA, Thomson',
    Hisense: 'Devant, Sharp, Toshiba, Vidaa, ハイセンス',
    Skyworth: 'Coocaa, Metz, Strong',
    Grundig: 'Arçelik, Beko',
    LG: 'GoldStar, Zenith',
    Philips: 'AOC, Magnavox',
    Xiaomi: 'Redmi',
    Panasonic: 'パナソニック',
    Sharp: 'シャープ',
    Sony: 'ソニー',
    Toshiba: 'Regza, 東芝',
  },
  speaker: {
    Onkyo: 'Integra, Pioneer',
    Panasonic: 'Technics',
    Denon: 'Marantz',
    'Harman Kardon': 'JBL',
  },
  fan: {
    Holmes: 'Bionaire, Sunbeam',
    KDK: 'Panasonic',
    Tefal: 'Rowenta',
    Woozoo: 'Iris Ohyama',
  },
};
