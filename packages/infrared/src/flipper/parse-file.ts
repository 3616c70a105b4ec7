import { decodeKeyCodes } from '../keys/decode';
import { encodePress } from '../keys/encode';
import type { KeyCode } from '../keys/protocol';
import { convertParsedSignal, isFlipperProtocol } from './parsed-signal';

export class FlipperFileError extends Error {
  override name = 'FlipperFileError';

  constructor(
    readonly lineNumber: number,
    message: string,
  ) {
    super(message);
  }
}

export interface FlipperSignal {
  name: string;
  lineNumber: number;
  timings: number[];
  /** Undefined for a raw signal in no key protocol. */
  code: KeyCode | undefined;
}

export interface FlipperFile {
  comments: string[];
  signals: FlipperSignal[];
}

interface Field {
  value: string;
  lineNumber: number;
}

/** The file's header, or the fields from one `name` line to the next. */
interface Block {
  lineNumber: number;
  fields: Map<string, Field>;
}

function requireField({ fields, lineNumber }: Block, key: string): Field {
  const field = fields.get(key);
  if (!field) throw new FlipperFileError(lineNumber, `missing "${key}" line`);
  return field;
}

function parseLittleEndianHex({ value, lineNumber }: Field): number {
  if (!/^[\da-f]{2}(\s+[\da-f]{2}){3}$/i.test(value)) {
    throw new FlipperFileError(lineNumber, 'expected four hex bytes, such as "07 00 00 00"');
  }
  return parseInt(value.split(/\s+/).reverse().join(''), 16);
}

function parseKeyCode(block: Block): KeyCode {
  const { value: protocol, lineNumber } = requireField(block, 'protocol');
  if (!isFlipperProtocol(protocol)) {
    throw new FlipperFileError(
      lineNumber,
      `unknown protocol ${JSON.stringify(protocol.slice(0, 20))}`,
    );
  }
  const address = parseLittleEndianHex(requireField(block, 'address'));
  const command = parseLittleEndianHex(requireField(block, 'command'));
  const code = convertParsedSignal(protocol, address, command);
  if (!code)
    throw new FlipperFileError(lineNumber, `address or command is too large for ${protocol}`);
  return code;
}

function parseTimings({ value, lineNumber }: Field): number[] {
  const tokens = value.split(/\s+/);
  if (!tokens.every(token => /^\d{1,10}$/.test(token))) {
    throw new FlipperFileError(lineNumber, 'expected whole microseconds separated by spaces');
  }
  return tokens.map(Number);
}

function parseSignal(block: Block): FlipperSignal {
  const { value: name, lineNumber } = requireField(block, 'name');
  const type = requireField(block, 'type');
  switch (type.value.toLowerCase()) {
    case 'parsed': {
      const code = parseKeyCode(block);
      return { name, lineNumber, code, timings: encodePress(code, 0).timings };
    }
    case 'raw': {
      const timings = parseTimings(requireField(block, 'data'));
      return { name, lineNumber, code: decodeKeyCodes(timings)[0], timings };
    }
    default:
      throw new FlipperFileError(type.lineNumber, 'expected type "parsed" or "raw"');
  }
}

/** Parses a Flipper Zero `.ir` remote file. Throws `FlipperFileError` at the first invalid line. */
export function parseFlipperFile(text: string): FlipperFile {
  const comments: string[] = [];
  const header: Block = { lineNumber: 1, fields: new Map() };
  const signalBlocks: Block[] = [];
  for (const [index, rawLine] of text.split(/\r\n?|\n/).entries()) {
    const line = rawLine.trim();
    const lineNumber = index + 1;
    if (line === '' || line.startsWith('#')) {
      if (line.length > 1) comments.push(line.slice(1).trim());
      continue;
    }
    const separatorIndex = line.indexOf(':');
    if (separatorIndex < 0)
      throw new FlipperFileError(lineNumber, 'expected "field: value" in UTF-8 text');
    const key = line.slice(0, separatorIndex).trim().toLowerCase();
    if (key === 'name') signalBlocks.push({ lineNumber, fields: new Map() });
    const { fields } = signalBlocks.at(-1) ?? header;
    if (fields.has(key))
      throw new FlipperFileError(lineNumber, 'repeated field; is a "name" line missing?');
    fields.set(key, { value: line.slice(separatorIndex + 1).trim(), lineNumber });
  }

  const fileType = header.fields.get('filetype');
  if (!/^IR\s+signals\s+file$/i.test(fileType?.value ?? '')) {
    throw new FlipperFileError(
      fileType?.lineNumber ?? 1,
      'expected "Filetype: IR signals file" in UTF-8 text',
    );
  }
  return { comments, signals: signalBlocks.map(parseSignal) };
}
