// Off-the-shelf remotes that many small brands ship, often at an address of their own.

/** Keypads that at least two brands share in Linux's keymaps and the LIRC project's remotes. */
export const STOCK_MEDIA_SETS = `
power volumeUp volumeDown mute
nec.00            00 50 51 49 | ?
nec.00            14 03 02 55 | ?
nec.00            16 1e 0a 10 | ?
nec.00            59 13 17 19 | ?
nec.02            5b 15 1c 5f | ?
nec.04            0c 08 0a 4d | ?
nec.04            0c 1c 08 41 | ?
nec.08            0a 1f 0e 0f | ?
nec.14            01 1c 1e 1d | ?
nec.20            0e 4f 4b 51 | ?
nec.20            0e 55 15 51 | ?
nec.41            0a 1f 1e 15 | ?
nec.61            43 0e 13 17 | ?
nec.80            12 1a 02 01 | ?
nec.80            51 4e 56 4d | ?
nec.b2            dc 80 81 9c | ?
necx.3c84         21 26 27 25 | ?
necx.4040         4d 18 17 0a | ?
necx.6b86         12 0c 18 13 | ?
necx.6b86         12 1b 1f 10 | ?
necx.6b86         1e 1f 17 18 | ?
necx.7f00         00 48 44 14 | ?
necx.bd02         45 1f 0e 0a | ?
necx.e608         43 18 10 19 | ?
necx.ed10         1f 00 04 01 | ?
`;

/** Keypads that firmware for JieLi's Bluetooth speaker chips accepts. */
export const STOCK_SPEAKER_SETS = `
power volumeUp volumeDown mute input playPause
nec.00            45 09 15 47 46 44 | ?*5
nec.00            45 19 16 47 44 09 | ?*5
nec.00            47 09 15 45 46 44 | ?
nec.01            05 50 12 01 0e 41 | ?*3
nec.01            1c 4b 4f 08 03 06 | ?
nec.20            09 0e 1a 15 1d 19 | ?
nec.20            14 09 05 03 15 04 | ?
nec.20            1d 0e 1a 09 1f 19 | ?
nec.80            12 05 04 1e 1a 03 | ?
nec.80            1e 06 05 12 1a 01 | ?
necx.7f00         12 1b 1f 10 0b 17 | ?
necx.7f00         14 05 45 46 -  07 | ?
necx.df00         1c 1a 48 08 17 06 | ?
`;
