// Numbers merged from remotes that the LIRC project's contributors captured, up to 2015.

export const OLDER_TV_SETS = `
power volumeUp volumeDown mute channelUp channelDown input playPause
denon.08          73 4e 4f -  58 59 -  -  | Tevion
jvc.03            17 1e 1f 1c 19 18 13 -  | JVC*8
kaseikyo.802002   3d00 2000 2100 3200 3400 3500 500 -  | Panasonic*6
matsushita22.00   20 24 25 00 22 23 0d -  | Panasonic
matsushita24.0a   0a 06 07 00 08 09 -  -  | ViewSonic
mitsubishi.47     02 22 2a 32 0a 12 -  -  | Mitsubishi*2, Hitachi
nec.00            00 06 01 0e 05 0a 50 -  | Orion
nec.00            01 14 18 17 0c 10 08 -  | ViewSonic
nec.00            02 07 0b 0f 12 10 -  -  | Samsung
nec.00            0a 02 03 0c 00 01 -  -  | Tevion
nec.04            08 02 03 09 00 01 0b -  | LG*9, Zenith*2, Olevia, Sony
nec.15            0a 0e 0d 0b 1f 1e -  -  | Samsung
nec.38            12 0e 0f 18 0a 0b -  -  | Sanyo*2
nec.38            1c 16 17 15 0c 0d -  -  | Sanyo
nec.40            00 06 07 04 02 03 -  -  | Samsung
nec.40            12 1a 1e 10 1b 1f 0f -  | Toshiba*15, Apex*2
nec.50            17 12 15 0b 19 18 09 -  | Hitachi*2, Philco
nec.60            00 19 15 42 5c 14 45 -  | BenQ
nec.f7            08 02 03 09 00 01 -  -  | Zenith
nec42.119         01 04 05 0a 02 03 0e -  | Konka
nec42.119         1c 1f 1e 15 1b 1a 0d -  | Konka
necx.3aa          10 20 21 0f 1c 0a -  -  | Hyundai
necx.586          0f 0c 0d 0e 0a 0b -  -  | Emerson
necx.5e87         12 0d 0e 1f 10 1a -  -  | RCA
necx.6361         01 04 05 1e 02 03 -  -  | Acer
necx.6380         0f 0c 0d 0e 0a 0b -  -  | Durabrand
necx.6b86         12 1a 1e 10 1b 1f -  -  | Toshiba
necx.b904         00 16 17 1a 14 15 -  -  | Olevia
necx.bd00         01 0c 10 04 18 1c 08 -  | Sharp
necx.f183         0a 10 11 0c 12 13 1e -  | ViewSonic*2
rc5.00            0c 10 11 0d 20 21 -  -  | Philips*17, Schneider, Sony
rc5.00            0c 10 11 0d 20 21 38 -  | LG*3, Crown, Daewoo, Magnavox
rc5.00            0c 10 11 23 20 21 -  -  | Thomson
rc5.00            0c 56 55 0d 50 51 -  -  | Samsung
rc5.00            0e 10 11 0d 20 21 -  -  | Philips
rc5.00            20 24 25 2b 1c 1b -  -  | Bush
rc5.08            0c 10 11 0d 20 21 -  -  | Goodmans
rc6.00            0c 10 11 0d 20 21 -  -  | Philips*2
rc6.27            0c 10 11 0d 20 21 -  -  | RCA
rca.0f            54 f4 74 fc b4 34 c5 -  | RCA
samsung.1616      0f 0c 0d 0e 0a 0b -  -  | Emerson
samsung.707       02 07 0b 0f 12 10 01 47 | Samsung*15
samsung.909       02 07 0b 0f 12 10 -  -  | Samsung
samsung.b0b       0a 0e 0f 14 16 17 -  -  | Schneider
samsung.e0e       14 12 13 -  10 11 16 -  | Rolsen
sharp.01          16 14 15 17 11 12 13 -  | Sharp*8
sony12.01         15 12 13 14 10 11 -  -  | Medion, Philips
sony12.01         15 12 13 14 10 11 25 -  | Sony*22, Westinghouse
sony12.01         3a 12 13 14 10 11 -  -  | Sony
sony15.b7         2e 12 13 14 10 11 25 -  | Sony
`;

export const OLDER_SPEAKER_SETS = `
power volumeUp volumeDown mute input playPause
bose.00           00 40 c0 80 -  90 | Bose
bose.00           4c 03 02 01 -  1b | Bose
denon.0c          50 4d 4c -  -  -  | Denon
jvc.9f            00 01 02 -  -  -  | JVC*5
jvc.a3            17 1e 1f 1c -  -  | JVC*13
kaseikyo.503254   832 842 852 862 -  -  | Denon
kaseikyo.a02002   3d00 2000 2100 3200 -  -  | Technics*2, Panasonic
kaseikyo.a02002   3d04 2000 2100 3200 -  -  | Technics
kaseikyo.a02002   3d0a 2000 2100 3200 -  -  | Panasonic
kaseikyo.a02002   3d1c 2000 2100 3200 -  a1c | Panasonic*12, Technics*2
kaseikyo.a02002   bfc2 b0c2 b1c2 -  -  87c2 | Panasonic*8
kaseikyo48.15343  40004 62004 73004 -  -  -  | JVC, Samsung
matsushita22.00   20 01 0d 0b 2a -  | Panasonic
nec.00            10 09 17 40 -  -  | Pioneer
nec.36            19 1a 1b 1c -  -  | Fisher
nec.7a            1d 1a 1b 1c -  -  | Yamaha*2
nec.7a            1f 1a 1b 1c -  -  | Yamaha*13
nec.7b            80 82 83 -  -  -  | Yamaha
nec.b8            56 9b 9a 9c -  -  | Kenwood
nec.b8            9d 9b 9a 9c -  -  | Kenwood*4
nec.ba            4c 03 02 01 -  -  | Bose
nec42.100         19 0e 0f 17 -  -  | Samsung
nec42.102         19 0e 0f 17 -  -  | Pioneer
nec42.122         00 07 06 11 -  08 | TEAC
nec42.48          04 07 08 09 -  0b | Aiwa
nec42.6e          00 4d 4e 4c -  -  | Aiwa*15
nec42.70          00 11 12 -  -  c4 | Aiwa*4
nec42.78          00 11 12 13 -  -  | Aiwa
necx.202          4c 49 1f 4f -  -  | Denon
necx.4483         00 55 56 4d -  -  | Sherwood
necx.4583         11 47 4b 43 -  -  | Sherwood
necx.5386         01 07 08 06 -  -  | Philips
necx.6dd2         04 02 03 05 -  -  | Onkyo*5
necx.6dd2         necx.6cd2.cb 02 03 05 -  -  | Onkyo*3
necx.7080         c0 c7 c8 -  -  -  | Harman Kardon
necx.7281         00 5f 5e 5a -  -  | Sherwood
necx.7381         07 05 06 08 -  -  | TEAC
necx.7686         40 54 53 5a -  -  | Harman Kardon
necx.7c87         25 88 8c 94 -  -  | NAD
necx.83           00 02 03 -  -  -  | Sony*2
necx.8345         91 c7 cb c3 -  -  | Sherwood
necx.b8           9d 9b 9a 9c -  cb | Kenwood*15
necx.f600         14 02 42 03 -  -  | Eltax
pioneer.a5        1c 0a 0b 12 55 -  | Pioneer*5
pioneer.a6        1c 0a 0b 1e -  75 | Pioneer*5
pioneer.a6        a1 0a 0b 1e -  -  | Pioneer
rc5.10            0c 10 11 0d -  -  | Arcam, Philips
rc5.10            0e 10 11 0d -  -  | Cambridge Audio
samsung.2c2c      1e 17 16 1f -  -  | Kenwood, LG
samsung.a2a2      06 20 60 a0 -  -  | Fisher
samsung.c0c0      0c 03 1f 14 -  -  | Cambridge Audio
sharp.12          16 14 15 -  -  -  | Sharp*2
sony12.02         2e 12 13 -  25 -  | Sony
sony15.44         15 12 13 14 -  -  | Sony*6
`;
