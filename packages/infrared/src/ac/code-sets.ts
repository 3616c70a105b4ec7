import { Buffer } from 'node:buffer';
import type { Candidate } from '../types';
import { writeComputedFields } from './checks';
import { decodeMessage, readMode } from './decode';
import { finishMessage, writeSettings } from './encode';
import { copyField, hasValue, isFieldEqual, matchesAssignments } from './fields';
import type { Field } from './fields';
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

function createDefaults(format: AcFormat): Uint8Array {
  const defaults = parseTemplate(format, format.templates[0]);
  writeComputedFields(defaults, format.checks);
  return defaults;
}

export const FORMATS_BY_ID: ReadonlyMap<string, LibraryFormat> = new Map(
  AC_FORMATS.map(format => [
    format.id,
    {
      ...format,
      protocol: format.protocol ?? format.id,
      defaults: createDefaults(format),
    },
  ]),
);

/** Returns a copy of `message` in which the off pattern, if present, is replaced by the defaults. */
function removeOffPattern({ power, defaults }: LibraryFormat, message: Uint8Array): Uint8Array {
  const copy = message.slice();
  if (power.kind === 'offMessage' && matchesAssignments(message, power.pattern)) {
    for (const [field] of power.pattern) copyField(defaults, copy, field);
  }
  return copy;
}

export function isIntactMessage(format: LibraryFormat, message: Uint8Array): boolean {
  const withoutOffPattern = removeOffPattern(format, message);
  return (
    format.signature.every(field => isFieldEqual(withoutOffPattern, format.defaults, field)) &&
    format.checks.every(({ field, compute }) => hasValue(message, field, compute(message)))
  );
}

/** The fields that the mode of `message` fixes. */
function listFixedFields(format: AcFormat, message: Uint8Array): Field[] {
  const mode = readMode(format, message);
  return (mode && format.modeRules?.[mode]?.fixed?.map(([field]) => field)) ?? [];
}

/**
 * Makes the code set that keeps the model's own bits of `message`. Its template always says on,
 * cool, 24 °C, automatic or slowest fan and no swing, so that any press gives the same id.
 */
export function createCandidate(format: LibraryFormat, message: Uint8Array): Candidate {
  const controlFormat = FORMATS_BY_ID.get(format.controlFormatId ?? '');
  if (controlFormat) return createCandidate(controlFormat, controlFormat.defaults);

  const template = removeOffPattern(format, message);
  for (const field of [...listFixedFields(format, template), ...(format.transient ?? [])]) {
    copyField(format.defaults, template, field);
  }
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
  if (format.controlFormatId) return [];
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
