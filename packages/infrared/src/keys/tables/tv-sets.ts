// Numbers merged from remotes that Flipper-IRDB's contributors captured. See table.ts for the format.

export const TV_SETS = `
power powerOn powerOff volumeUp volumeDown mute channelUp channelDown input playPause
grundig.00        02 -  -  08 09 01 2a 2b -  -  | Grundig
kaseikyo.802002   3d00 -  -  2000 2100 3200 3400 3500 500 -  | Panasonic*15
kaseikyo48.8f5aaa d11612 -  -  f11412 e11512 c11712 a11112 911212 811312 -  | Sharp
matsushita24.29   20 -  -  30 31 33 10 08 0d -  | Symphonic
nec.00            1a -  -  11 33 -  -  -  -  -  | Gigabyte
nec.00            1c -  -  4b 4f 08 09 05 17 -  | Tevion
nec.01            10 -  -  0e 0f 11 0c 0d 12 -  | Sweex, Westinghouse
nec.01            10 -  -  0e 0f 17 0c 0d 12 58 | Baird, Cranker
nec.01            40 -  -  18 10 41 -  -  -  5a | ?
nec.04            08 -  -  -  -  09 -  -  98 -  | LG
nec.04            08 -  -  02 03 09 00 01 0b -  | LG*24
nec.04            08 -  -  02 03 09 00 01 0b 6b | Hisense*3, GuestTek
nec.04            08 -  -  02 03 09 00 01 0b b0 | Haier
nec.04            08 -  -  02 03 09 00 01 2f -  | Vizio*10
nec.04            08 -  -  02 03 09 00 01 nec.20.01 -  | SkyVue*2
nec.04            40 -  -  0b 15 12 0c 18 13 -  | CCE
nec.08            d7 -  -  80 8e df 83 86 b1 c8 | Bush
nec.19            18 -  -  4f 0d 56 4c 0f 0a 46 | Medion
nec.20            52 -  -  02 09 53 03 41 4e -  | Crown, Element, Erisson, Sankey
nec.20            52 -  -  03 41 53 02 09 40 -  | Furrion, RCA
nec.38            01 -  -  0c 10 04 18 1c 05 4e | NEC
nec.38            12 -  -  0e 0f 18 0a 0b 13 -  | Sanyo*2
nec.40            0b -  -  13 12 -  -  -  0f -  | Sencor
nec.40            12 -  -  1a 1e 10 1b 1f 0f -  | Kogan
nec.40            12 -  -  1a 1e 10 1b 1f 14 -  | Toshiba*4, Brandt, Grandin, Oky, Strong, Supra, United
nec.50            12 -  -  1a 1e 10 1b 1f 14 -  | Hitachi
nec.50            17 -  -  12 15 0b 19 18 09 -  | Hitachi
nec.6e            02 -  -  06 0c 04 08 0e 37 23 | Enseo*2
nec.80            12 -  -  1a 1e 10 -  -  14 -  | Grandin
nec32.7a83        08 -  -  4002 4003 09 00 01 -  -  | Magnavox
necx.2287         e0 -  -  f0 f1 f3 d0 c8 -  -  | Emerson, Magnavox
necx.4040         0a -  -  15 1c 0f 1f 1e 48 -  | DYON
necx.586          0f -  -  0c 0d 0e 0a 0b 1d -  | Dynex*2, Insignia*2
necx.586          0f -  -  0c 0d nec.04.09 -  -  -  -  | Hisense
necx.6969         01 -  -  0a 0b 0e -  -  16 -  | ?
necx.7201         1e -  -  0a 06 5c 48 44 07 -  | Akai, Bauhn
necx.7c85         80 -  -  8f 93 97 8d 91 -  -  | LodgeNet
necx.7d02         46 -  -  0c 19 4c 0f 5a 4b 5b | Toshiba*3, Element*2, Amazon, Bolva, Insignia, Telefunken
necx.7f00         0a -  -  1e 5f 50 1f 5c 0b 4c | Denver
necx.7f00         0a -  -  1e 5f 50 1f 5c 53 -  | Sharp*2, Apex, Blaupunkt
necx.7f00         15 -  -  1b 1a 16 19 18 12 4a | Continental Edison, Elitelux, Neo, Platinum
necx.7f00         1e -  -  0a 06 -  5b 18 -  -  | Viano
necx.7f00         1e -  -  0a 06 5c 48 44 07 -  | Continental Edison
necx.7f00         1e -  -  48 44 5a 0a 06 5c -  | GVA
necx.a0ba         4c -  -  -  -  01 -  -  -  -  | Bose
necx.bd00         01 -  -  0c 10 04 18 1c 08 -  | Philips
necx.bf00         00 -  -  48 49 01 4a 4b 16 -  | Manta
necx.bf00         03 -  -  16 1a 15 -  -  1e -  | BGH
necx.bf00         0d -  -  44 43 0e -  -  -  89 | Devant
necx.bf00         0d -  -  44 43 0e 4a 4b 12 ca | Hisense*5
necx.c7ea         17 -  -  0f 10 20 -  -  2e 4c | TCL*5, RCA*2, Philips, Sanyo
necx.c7ea         97 -  -  0f 10 20 -  -  -  4c | TCL
necx.dd72         0e -  -  49 43 1a 51 4d 1e 00 | Soniq*2
necx.df00         1c -  -  4b 4f 08 09 05 17 -  | BBK
necx.e084         20 -  -  60 61 64 50 51 40 ee | Emerson, Funai
necx.edad         b5 -  -  ba bb c5 b0 b1 -  -  | Vitec
necx.f404         08 -  -  02 03 09 -  -  0b -  | LG
necx.f700         0c -  -  10 0f 11 0e 0d -  -  | Silver
necx.fb00         0a -  -  58 4b 0f 1f 1e 41 -  | Mivar
pioneer.aa        1c -  -  0a 0b 49 10 11 -  -  | Pioneer
rc5.00            0c -  -  10 11 0d 20 21 28 -  | ViewSonic*2
rc5.00            0c -  -  10 11 0d 20 21 38 23 | Grundig*3, Philips*2, Hisense, Kendo, Waltham
rc5.01            0c -  -  10 11 0d 14 21 38 -  | EdenWood
rc5.01            0c -  -  10 11 0d 20 21 38 23 | Telefunken*4, Bush, Continental Edison, Gogen, JVC, Medion, Technika
rc5.03            0c -  -  10 11 0d 20 21 38 -  | Hitachi*2
rc6.00            0c -  -  10 11 0d 20 21 38 -  | Philips*10
rca.0f            54 -  -  f4 74 fc b4 34 c5 a8 | TCL*3, Thomson*2, Boulanger, Essentiel B
rca.0f            54 5c dc f4 74 fc b4 34 -  -  | RCA
samsung.1717      14 -  -  12 13 15 10 11 -  -  | Matsui
samsung.707       02 -  -  07 0b 0f 12 10 01 47 | Samsung*31, Viore
samsung.707       e6 -  -  07 0b 0f 12 10 01 b9 | Samsung*7
samsung.707       e6 -  -  12 10 -  07 0b -  b9 | Samsung
samsung.e0e       0c -  -  14 15 0d 12 13 0f -  | JVC, Strong
sharp.01          16 -  -  14 15 17 11 12 13 -  | Sharp*4, GPX
sony12.01         15 -  -  12 13 14 10 11 25 sony15.97.1a | Sony*16, Sceptre*2
sony12.01         2e -  2f 12 13 -  -  -  25 -  | Sony
sony12.10         sony12.01.15 -  -  12 13 14 sony12.0d.10 sony12.0d.11 sony12.01.25 -  | Sony
`;
