// Numbers merged from remotes that Flipper-IRDB's contributors captured. See table.ts for the format.

export const FAN_SETS = `
power powerOn powerOff speed speedUp speedDown
double16.40       4a -  -  -  c4 89 | Cecotec, Fakir
double16.40       4a -  -  c4 -  -  | Amazon, Tefal
dyson15.18        00 -  -  -  15 3f | Dyson
dyson15.30        00 -  -  -  15 3f | Dyson
dyson15.48        00 -  -  -  15 3f | Dyson*4
dyson15.68        00 -  -  -  15 3f | Dyson
dyson15.70        00 -  -  -  15 3f | Dyson
dyson21.04        407 -  -  -  558 561 | Dyson*3
dyson21.08        404 -  -  -  55b 562 | Dyson
dyson21.0c        405 -  -  -  55a 563 | Dyson*2
honeywell.31      6262 -  -  5858 -  -  | Honeywell
matsushita24.3b   20 -  -  1f -  -  | KDK
nec.00            19 -  -  11 -  -  | Rowenta
nec.00            40 -  -  44 -  -  | Cascade
nec.00            45 -  -  47 -  -  | Daewoo, Homezest, iLukodu, TCP
nec.00            46 -  -  44 -  -  | SilverCrest, Ufesa
nec.00            4a -  -  42 -  -  | KOENIC
nec.00            55 -  -  -  27 4a | Shark
nec.01            1d -  -  1a -  -  | Honeywell
nec.01            83 -  -  87 -  -  | Lasko
nec.03            d8 -  -  -  4f 47 | Vornado
nec.30            88 -  -  -  8c 87 | Quads
nec.30            8c -  -  -  95 85 | Mycarbon
nec.30            8c -  -  88 -  -  | TaoTronics
nec.30            97 -  -  86 -  -  | Anslut, Co Tech
nec.80            01 -  -  11 05 1b | U-Ultty
nec.80            12 -  -  05 -  -  | Kinzo
nec.80            1a -  -  -  -  -  | OmniBreeze
nec48.fe01        1313 -  -  -  8d8d b0b | LeaderPro*2
nec48.fe01        303 -  -  -  d0d 1111 | Better Homes & Gardens, ProBreeze
nec48.fe01        303 -  -  707 -  -  | ?, Ansio, Mainstays
necx.144b         80 -  -  -  -  -  | Toshiba
necx.de80         00 -  -  -  08 10 | Woozoo*2
necx.de80         00 -  -  -  16 14 | Woozoo
necx.fc00         -  84 80 -  -  -  | Sencor
necx.fc00         80 -  -  85 -  -  | Xpelair
necx.fc00         86 -  -  89 -  -  | Siguro
necx.fefd         fe -  -  -  f5 ef | TaoTronics
symphony.19       44 -  -  55 -  -  | Stadler Form
symphony.1b       -  02 01 -  -  -  | Equation, Shami
symphony.1b       01 -  -  -  02 12 | Dreo*2, oneConcept
symphony.1b       01 -  -  -  43 46 | Rowenta
symphony.1b       01 -  -  02 -  -  | Lasko*5, ?, Aloha Breeze, Bionaire, Brandson, Domo, Fust, Holmes, Honeywell, KOENIC, Orbegozo, Profi Care, Rowenta, Seville Classics, Somela, Taurus, TECHNIC, Vitek, Vornado
symphony.1b       01 -  -  04 -  -  | Ozeri
symphony.1b       01 -  -  10 -  -  | Honeywell, Shinic
symphony.1b       02 -  01 -  -  -  | EasyHome
symphony.1b       04 -  -  01 -  -  | Seville Classics
symphony.1b       04 -  -  46 -  -  | Honeywell*2, Seville Classics
symphony.1b       08 -  -  -  04 20 | Solida
symphony.1b       46 -  -  -  -  -  | Bionaire
`;
