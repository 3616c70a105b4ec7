import { formatIrCode, listCandidates, renderKey } from '@hearthbeam/infrared';

export const TV_CODE_SET_ID = listCandidates('tv', 'Samsung')[0].codeSet;

const powerFrame = renderKey(TV_CODE_SET_ID, 'power', 0)!;

export const TV_POWER_TIMINGS = powerFrame.timings;
export const TV_POWER_CODE = formatIrCode(powerFrame);
