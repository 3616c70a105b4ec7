// Numbers merged from remotes that Flipper-IRDB's contributors captured. See table.ts for the format.

export const SPEAKER_SETS = `
power powerOn powerOff volumeUp volumeDown mute input playPause
bose.00           32 -  -  c0 40 80 70 2a | Bose*2
bose.00           4c -  -  03 02 01 -  1b | Bose*2
bose.00           b3 -  -  fc fd -  -  e4 | Bose
denon.02          e1 -  e2 f1 f2 f0 -  -  | Denon
denon.0c          50 -  -  4d 4c -  -  -  | Denon
kaseikyo.403254   51 -  -  1701 1711 1721 -  3e01 | Denon*2
kaseikyo.403254   53 -  -  1703 1713 1723 -  3e03 | Denon
kaseikyo.503254   832 -  -  842 852 862 -  -  | Denon
kaseikyo.a02002   3d00 -  -  2000 2100 3200 8600 -  | Panasonic
kaseikyo.a02002   3d1c -  -  2000 2100 3200 5722 a0a | Panasonic*7
kaseikyo48.15343  50104 -  -  a3304 123b04 103904 b1604 -  | Samsung
nec.00            00 -  -  03 06 -  -  0a | Geneva
nec.00            07 -  -  14 08 00 04 -  | JBL
nec.00            07 -  -  5e 85 09 15 6a | Dutch Originals
nec.00            0c -  -  42 43 1e 50 44 | iLive
nec.00            12 -  -  1f 09 1e 05 06 | Craig
nec.00            17 -  -  -  -  -  -  -  | Portta
nec.00            18 -  -  46 16 55 -  -  | Elac
nec.00            1c -  -  1a 0e 14 -  47 | Kanto
nec.00            1c -  55 0f 05 0b -  -  | Pyle
nec.00            40 -  -  -  -  -  -  41 | Vizio
nec.00            40 -  -  41 45 48 44 8e | Vizio*3
nec.00            45 -  -  09 15 47 -  44 | DollarTec
nec.00            45 -  -  16 0c 47 44 -  | Craig
nec.00            45 -  -  19 16 44 -  -  | Adastra
nec.00            46 -  -  09 15 45 -  -  | Bumpboxx
nec.01            00 -  -  09 01 08 07 -  | JVC
nec.01            03 -  -  11 10 02 04 2c | Microlab
nec.01            10 -  -  11 08 17 -  5e | Bomaker, Kogan
nec.01            67 -  -  3c 3d 8c 61 b2 | Amazon
nec.04            16 -  -  13 0b 06 45 -  | Auna
nec.04            20 -  -  22 23 21 24 -  | Hisense
nec.08            10 -  -  1a 0e 16 -  -  | Creative, Logitech
nec.20            09 -  -  06 07 1e 0d -  | Creative
nec.20            09 -  -  0e 1a 1f 0d -  | Craig
nec.20            0c -  -  02 05 08 -  -  | Craig*2
nec.20            0c -  -  14 02 08 17 -  | ?
nec.20            41 -  -  42 43 -  -  -  | Majority*2
nec.35            09 -  -  45 1b 51 -  46 | ?
nec.5b            80 -  -  82 83 88 81 -  | Hitachi
nec.6e            02 -  -  01 00 -  -  -  | Logitech
nec.77            f1 -  -  fb fc f3 -  f8 | Como Audio
nec.78            0f -  -  1e 1f 9c -  -  | Yamaha
nec.78            cc -  -  1e 1f 9c -  -  | Yamaha*3
nec.7a            -  1d 1e 1a 1b 1c -  -  | Yamaha
nec.7a            1f -  -  1a 1b -  -  -  | Yamaha*2
nec.7a            nec.7e.2a -  -  1a 1b 1c -  -  | Yamaha*3
nec.80            02 -  -  -  -  04 1a 18 | KEF
nec.80            05 -  -  02 08 01 06 -  | Promethean
nec.80            12 -  -  0d 08 1e -  1b | TaoTronics
nec.80            1a -  -  03 06 01 -  21 | Klipsch*2
nec.80            1e -  -  03 06 01 -  -  | Klipsch
nec.8a            5c -  -  55 59 4e -  -  | RCA
nec.fd            e2 -  -  e7 b9 e1 fc bd | Teufel
nec32.7a          nec32.7e.d42a -  -  e41a e51b e21c -  -  | Yamaha
nec32.b00         3dbb -  -  2cbb 3bbb 2bbb 3ebb 2ebb | Ultimea
nec42.51          00 -  -  1f 1e -  -  -  | Adcom
nec42.6e          00 -  -  4d 4e -  -  -  | Aiwa
necx.1382         84 -  -  8a 81 80 -  -  | Rio
necx.14d9         6d -  -  4f 50 6e 5e 70 | Grundig, TCL
necx.1fa          05 -  -  03 07 02 -  0a | Fosi Audio
necx.2283         08 -  -  0a 01 0c -  09 | ?
necx.2283         0c -  -  16 0f 15 -  -  | Onn
necx.2385         99 -  -  57 47 97 -  -  | Steljes
necx.3612         01 -  -  0a 0b 09 07 -  | SMSL
necx.3d2          04 -  -  02 03 05 -  -  | Onkyo
necx.4bba         4c -  -  03 02 01 d3 -  | Philips
necx.5c3f         18 -  -  55 59 15 10 07 | Fluance
necx.6dd2         -  04 necx.6cd2.47 02 03 05 -  -  | Integra
necx.6dd2         necx.6cd2.cb -  -  02 03 05 -  necx.19d2.5c | Onkyo*3
necx.7080         c0 -  -  c7 c8 c1 -  -  | Harman Kardon
necx.7080         necx.7484.ff -  -  c7 c8 c1 -  -  | JBL
necx.7686         b0 -  -  d1 d2 d3 -  -  | Harman Kardon
necx.7900         80 -  -  -  -  99 -  -  | Emotiva
necx.7c87         25 -  c8 88 8c 94 -  -  | NAD
necx.7c87         80 -  -  88 8c 94 -  -  | NAD
necx.7f00         1e -  -  0a 06 5c -  -  | Pioneer
necx.82ea         72 -  -  76 79 75 80 -  | Fosi Audio
necx.91c8         00 -  -  -  -  20 -  -  | Polk Audio
necx.a002         80 -  -  aa 6a ea 08 -  | Logitech
necx.a0ba         4c -  -  03 02 01 -  55 | Bose*3
necx.b683         4d -  -  -  -  43 1d -  | Pheanoo
necx.bd02         53 -  -  26 28 ad -  0d | JBL, JVC
necx.bd45         12 -  -  60 61 bd ea -  | Toshiba
necx.d32d         12 -  -  11 10 13 -  00 | Toshiba
necx.e710         00 -  -  09 0c 01 -  -  | Edifier*2
necx.e710         46 -  -  -  -  41 -  5e | Edifier
necx.e710         46 -  -  06 47 41 -  5f | Edifier*2
necx.e78          00 -  -  19 1c 18 -  -  | Edifier
necx.e78          17 -  -  12 11 09 50 -  | Edifier
necx.e78          1c -  -  0c 0f -  -  02 | Edifier
necx.ef00         01 -  -  00 09 -  -  -  | Ruark
necx.ef00         12 -  -  1d 1a 03 14 -  | Quantis
necx.f30          45 -  -  19 16 09 -  -  | Larksound
necx.fb00         1d -  -  0a 18 1e -  1c | Canton
necx.fc30         10 -  -  0d 17 0c -  02 | Grundig
necx.ff86         1b -  -  14 13 2a -  -  | JBL
necx.ff86         1c -  -  21 2b 1d 10 -  | Audac, Bauhn, TCL
pioneer.a5        1c -  -  0a 0b 12 55 pioneer2.a5af.5734 | Pioneer*2
pioneer.a6        1c -  -  0a 0b -  99 -  | Pioneer
rc5.10            0c -  -  10 11 0d -  -  | Marantz*2, ASR, Q Acoustics
rc5.10            rc5.12.0c -  -  10 11 -  -  -  | Philips
rc5.10            rc5.14.0c -  rc5.15.0c 10 11 0d -  -  | Philips*2
rc5.14            0c -  -  10 11 -  -  -  | Philips
rc5.15            0c -  -  10 11 0d -  35 | Naim
rc5.1b            4c -  -  -  -  4d -  -  | SiriusXM
rc6.04            0c -  -  10 11 -  3f -  | Philips
rc6.10            0c -  -  10 11 0d -  -  | Philips*2
rc6.20            0c -  -  10 11 0d -  30 | Philips
rc6.d2            0c -  -  10 11 -  86 2c | Bowers & Wilkins
samsung.2c2c      1e -  -  17 16 1f 8a 4f | LG*6, Samsung
samsung36.f30     70 -  -  77 78 71 75 8a | Samsung*7
sony12.01         15 -  -  12 13 14 -  -  | Sony
sony12.10         15 -  -  12 13 -  sony15.90.69 sony20.73a.32 | Sony*5
sony15.10         15 -  -  12 13 -  -  -  | Sony*2
sony15.30         15 -  -  12 13 14 sony15.b0.69 sony20.110.3a | Sony*7
sony15.99         15 -  -  12 13 14 20 -  | Sony
xiaomi.89         3c -  -  32 33 45 41 -  | Xiaomi
`;
