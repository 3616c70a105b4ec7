export { renderAc } from './ac';
export {
  decodeForCodeSet,
  getCapabilities,
  getTestKeys,
  isCodeSetOfType,
  renderKey,
} from './code-sets';
export { createFrame, IrCodeError } from './learned/frame-limits';
export { formatIrCode, parseIrCode } from './learned/ir-code';
export { matchesLearnedKey, renderLearnedKey } from './learned/learned-key';
export { containsFrame, containsPress } from './learned/same-press';
export { createCodeLibrary, identifyFrame, listBrands, listCandidates } from './library';
export type { CodeLibrary, ImportedCodeSet } from './library';
export type { AcMatch, Candidate, Frame, KeyMatch } from './types';
