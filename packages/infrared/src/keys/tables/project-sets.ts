// Sets that other open projects document. docs/code-library.md names each source.

export const PROJECT_TV_SETS = `
power powerOn powerOff volumeUp volumeDown mute channelUp channelDown input
nec.40            12 -  -  1a 1e 10 -  -  14 | Croma
proton.f4         -  52 4e 17 16 1b 33 32 -  | NEC
`;

export const PROJECT_SPEAKER_SETS = `
power powerOn powerOff volumeUp volumeDown mute input playPause
nec.80            12 -  -  06 05 1e 1a 01 | ?*2, Persang
nec.88            18 -  -  46 16 06 -  -  | Topping
necx.2283         08 -  -  0a 01 0c -  09 | Creative
necx.6a85         -  97 93 9f 9e 99 -  -  | Anthem
`;

export const PROJECT_FAN_SETS = `
power speed speedUp speedDown
nec.01            09 -  -  -  | ?
nec48.fe01        303 707 - - | Midea
necx.fa05         01 -  04 06 | Levoit
symphony.1b       01 02 -  -  | SilverCrest, Symphony
zepeal.6c         81 82 -  -  | Zepeal
`;

export const PROJECT_LIGHT_SETS = `
power powerOn powerOff brightnessUp brightnessDown
doshisha.cd001    -  312 512 3312 3412 | Doshisha
doshisha.cd001    -  8312 8512 b312 b412 | Doshisha
nec.00            -  07 06 00 02 | Osram, Ledvance
nec.00            -  45 47 0d 16 | ?
nec.00            -  45 47 43 09 | ?
nec.00            06 -  -  -  -  | Aloka
nec.01            -  00 02 -  -  | ?
nec.01            01 -  -  0a 02 | ?
`;
