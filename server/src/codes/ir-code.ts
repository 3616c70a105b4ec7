import { IrCodeError, parseIrCode, type Frame } from '@hearthbeam/infrared';
import { ApiError } from '../http/api-error';

/** Parses a client's code, and reports a problem as an `invalid_input` refusal of `field`. */
export function parseIrCodeInput(text: string, field: string): Frame {
  try {
    return parseIrCode(text);
  } catch (error) {
    if (error instanceof IrCodeError) throw new ApiError('invalid_input', error.message, field);
    throw error;
  }
}
