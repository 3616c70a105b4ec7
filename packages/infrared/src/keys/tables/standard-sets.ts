// Widely published sets that the tables made from captured remotes lack or list under other brands.

export const STANDARD_TV_SETS = `
power volumeUp volumeDown mute channelUp channelDown input playPause
rc5.01          0c 10 11 0d 20 21 38 -  | Vestel
necx.c7ea       17 0f 10 20 -  -  -  4c | Roku
necx.7d02       46 0c 19 4c 0f 5a -  5b | Fire TV, Seiki
necx.0586       0f 0c 0d 0e 0a 0b 1d -  | Insignia, Dynex
necx.e084       20 60 61 64 50 51 40 -  | Funai
necx.bf00       0d 44 43 0e 4a 4b 12 -  | Hisense
necx.bd00       01 0c 10 04 18 1c -  -  | AOC
nec.40          12 1a 1e 10 1b 1f 0f -  | Toshiba
nec.40          12 1a 1e 10 1b 1f 14 -  | Changhong
nec.01          10 0e 0f 17 0c 0d 12 -  | Cello
necx.2287       e0 f0 f1 f3 d0 c8 -  -  | Funai
nec.50          17 12 15 0b 19 18 -  -  | Hitachi
nec.38          12 0e 0f 18 0a 0b 13 -  | Sanyo
jvc.03          17 1e 1f 1c 19 18 13 -  | JVC
pioneer.aa      1c 0a 0b 49 10 11 -  -  | Pioneer
samsung.0e0e    0c 14 15 0d 12 13 0f -  | Skyworth
xiaomi.86       xiaomi.3c.cc 0e 0f - - - - - | Xiaomi
`;

export const STANDARD_SPEAKER_SETS = `
power powerOn powerOff volumeUp volumeDown mute
nec.7a          1f -  -  1a 1b 1c | Yamaha
nec.78          cc -  -  1e 1f 9c | Yamaha
nec.b8          9d -  -  9b 9a 9c | Kenwood
necx.6dd2       04 -  -  02 03 05 | Onkyo
necx.7c87       80 -  -  88 8c 94 | NAD
necx.7080       -  c0 9f c7 c8 c1 | Harman Kardon
necx.a0ba       4c -  -  03 02 01 | Bose
necx.a002       80 -  -  aa 6a ea | Logitech
denon.02        -  e1 e2 f1 f2 f0 | Denon
jvc.a3          17 -  -  1e 1f 1c | JVC
necx.c7ea       17 -  -  0f 10 20 | Roku
necx.3412       01 -  -  02 06 09 | SMSL
nec.80          02 -  -  06 05 04 | KEF
samsung.1010    1e -  -  17 16 1f | LG
sony15.50       15 -  -  12 13 14 | Sony
rc5.19          0c -  -  10 11 0d | Cambridge Audio
rc5.10          0c -  -  10 11 0d | Marantz, Philips, Arcam, Cambridge Audio, Creek, Cyrus, Musical Fidelity, Audiolab, Hegel, Naim
`;

export const STANDARD_LIGHT_SETS = `
power powerOn powerOff brightnessUp brightnessDown
necx.ef00          -  03 02 00 01 | ?
nec.00             40 -  -  5c 5d | ?
nec.00             -  40 41 5c 5d | ?
nec.00             -  0d 1f 09 1d | ?
nec.00             -  07 06 05 04 | ?
necx.6d82          -  a6 be ba bb | NEC, Hotalux
kaseikyo40.09522c  -  35 37 32 33 | Panasonic
kaseikyo40.09522c  -  3d 3f 3a 3b | Panasonic
`;

export const STANDARD_FAN_SETS = `
power
necx.f300  91 | Atomberg
`;
