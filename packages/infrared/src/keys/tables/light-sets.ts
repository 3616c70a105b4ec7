// Numbers merged from remotes that Flipper-IRDB's contributors captured. See table.ts for the format.

export const LIGHT_SETS = `
power powerOn powerOff brightnessUp brightnessDown
kaseikyo40.9522c  -  2d 2f 2a 2b | Panasonic
nec.00            -  00 01 07 09 | JYSK, Msmkeji
nec.00            -  00 02 04 06 | Bower, Lucoza
nec.00            -  01 00 14 0e | Candle Choice, HomeMost
nec.00            -  05 04 06 07 | Kikilive
nec.00            -  07 06 04 05 | Sylvania
nec.00            -  07 06 05 04 | ?, ISY, Varilux
nec.00            -  41 40 5c 5d | ?, Hovvida
nec.00            -  43 0d -  -  | EVE
nec.00            -  45 44 58 59 | EAMBRITE
nec.00            -  45 46 07 15 | ?
nec.00            -  45 46 44 16 | Baltimore, Cadrim
nec.00            -  45 47 16 0c | Xtreme Lit
nec.00            -  45 47 40 19 | Briloner*2
nec.00            -  45 47 5a 08 | ?, Dasinko, Hxweiye, Kernowo, Kiwong, KooPower, tuffenough
nec.00            -  45 47 5e 0c | Kohree
nec.00            -  46 15 19 38 | Luminara
nec.00            -  5e 0c necx.b708.12 necx.b708.10 | Deluxe Homeart
nec.00            -  83 82 80 81 | ?
nec.00            00 -  -  -  -  | ?
nec.00            09 -  -  -  -  | ION
nec.00            0d -  -  09 1d | Calex
nec.00            40 -  -  5c 5d | ?*2
nec.00            41 -  40 -  -  | ?
nec.00            45 -  -  0c 08 | Govee
nec.00            45 -  -  18 1c | ?*2, Airivo, BeamZ, Power Lighting
nec.00            46 -  -  -  -  | Moredig, QTX
nec.00            47 -  -  43 09 | ADJ, CountryField
nec.01            -  01 09 -  -  | Century
nec.01            1c -  -  -  -  | Veezio
nec.02            -  00 02 16 14 | OLLNY
nec.02            -  00 02 1a 18 | Brizled, Golden Power
nec.04            -  01 00 -  -  | Defiant
nec.80            -  12 1e 1f 0a | Lucoza
nec.80            12 -  -  -  -  | ?
nec.b2            dc -  -  ca d2 | Tween Light
nec.ff            95 -  -  -  -  | ?
nec16.00          -  08 0f 17 1e | Neuhaus
necx.ac04         4a -  -  15 4f | Neuhaus
necx.b708         -  00 02 12 10 | Antizer, OShine, RY King
necx.b7a0         e9 -  -  ab bc | Feron
necx.dea8         01 -  -  -  -  | T-SUN
necx.ef00         -  00 01 03 07 | Monster Basics
necx.ef00         -  02 03 00 01 | Arlec, L8Star
necx.ef00         -  03 00 -  -  | Combuh
necx.ef00         -  03 02 00 01 | ?*8, American Lighting*2, Airueek, Briloner, CooPark, EGLO, Gako, Lethe, Monster Basics, Oremi, Sonoff, Tuya, Tween Light, Tzumi
necx.ef00         -  1c 1d -  -  | Noma
necx.ef00         00 -  01 03 07 | Monster Illuminessence
necx.ef00         02 -  -  -  -  | Piaozoo
necx.ef00         03 -  -  -  -  | Paulmann
necx.ef00         1e -  1f 1c 1d | ?
necx.ef01         00 -  -  05 04 | Artika
necx.fd07         ff -  -  -  -  | HLKZine
necx.fe02         -  01 02 -  -  | iDual*2
rc5.1d            -  39 3a 3d 3e | Tridonic
samsung32.35c     -  6506 samsung32.353.5c06 samsung32.135a.7306 samsung32.35a.6306 | Neuhaus
samsung32.7254    -  c802 samsung32.7251.c502 samsung32.725a.ce02 samsung32.625a.be02 | Globo
samsung32.735c    -  cf00 samsung32.7351.c400 samsung32.735a.ce01 samsung32.635a.be01 | Briloner
`;
