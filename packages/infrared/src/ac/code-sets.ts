import { Buffer } from 'node:buffer';
import type { Candidate } from '../types';
import { decodeMessage, readMode } from './decode';
import { finishMessage, writeSettings } from './encode';
import { copyField, hasValue, isFieldEqual, matchesAssignments } from './fields';
import type { Assignment } from './fields';
import type { AcFormat } from './format';
import { AC_FORMATS } from './protocols';

export interface LibraryFormat extends AcFormat {
  protocol: string;
  /** The bytes of the first declared template. */
  defaults: Uint8Array;
}

const CODE_SET_ID = /^ac:([a-z0-9-]{1,40}):((?:[0-9a-f]{2}){1,64})$/;
const TEMPLATE_TEMPERATURE_C = 24;

function parseTemplate(format: AcFormat, hex: string): Uint8Array {
  const template = new Uint8Array(format.wire.byteCount);
  template.set(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
  return template;
}

export const FORMATS_BY_ID: ReadonlyMap<string, LibraryFormat> = new Map(
  AC_FORMATS.map(format => [
    format.id,
    {
      ...format,
      protocol: format.protocol ?? format.id,
      defaults: parseTemplate(format, format.templates[0]),
    },
  ]),
);

export function isIntactMessage(format: LibraryFormat, message: Uint8Array): boolean {
  return (
    format.signature.every(field => isFieldEqual(message, format.defaults, field)) &&
    format.checks.every(({ field, compute }) => hasValue(message, field, compute(message)))
  );
}

/** The values that `message` has only because of its mode, or because it is the off message. */
function listImposedValues(format: AcFormat, message: Uint8Array): readonly Assignment[] {
  const { power } = format;
  if (power.kind === 'offMessage' && matchesAssignments(message, power.pattern))
    return power.pattern;
  const mode = readMode(format, message);
  return (mode && format.modeRules?.[mode]?.fixed) ?? [];
}

/**
 * Makes the code set that keeps the model's own bits of `message`. Its template always says on,
 * cool, 24 °C, automatic or slowest fan and no swing, so that any press gives the same id.
 */
export function createCandidate(format: LibraryFormat, message: Uint8Array): Candidate {
  const template = Uint8Array.from(message);
  for (const [field] of listImposedValues(format, message))
    copyField(format.defaults, template, field);
  for (const field of format.transient ?? []) copyField(format.defaults, template, field);
  writeSettings(format, template, {
    mode: 'cool',
    setTempC: TEMPLATE_TEMPERATURE_C,
    fanSpeed: format.fan.auto === undefined ? 1 : 0,
    swing: false,
  });
  finishMessage(format, template, 'adjust');
  return {
    codeSet: `ac:${format.id}:${Buffer.from(template).toString('hex')}`,
    protocol: format.protocol,
  };
}

/** One code set for each declared template of `format`. */
export function listBundledCandidates(format: LibraryFormat): Candidate[] {
  return format.templates.map(hex => createCandidate(format, parseTemplate(format, hex)));
}

/** Returns null unless `codeSet` names a known format and an intact message with settings. */
export function parseCodeSet(
  codeSet: string,
): { format: LibraryFormat; template: Uint8Array } | null {
  const [, formatId = '', hex = ''] = CODE_SET_ID.exec(codeSet) ?? [];
  const format = FORMATS_BY_ID.get(formatId);
  if (!format || hex.length !== format.wire.byteCount * 2) return null;
  const template = parseTemplate(format, hex);
  if (!isIntactMessage(format, template)) return null;
  const state = decodeMessage(format, template)?.state;
  return state?.mode === 'cool' && state.power !== false ? { format, template } : null;
}
