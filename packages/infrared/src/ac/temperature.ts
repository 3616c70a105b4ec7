import type { TemperatureRange } from '@hearthbeam/contract';
import { readField, writeField } from './fields';
import type { Assignment, Field } from './fields';

export interface TemperatureScale {
  field: Field;
  /** Inclusive limits in whole degrees: Celsius, unless `isFahrenheit`. */
  range: readonly [min: number, max: number];
  isFahrenheit?: boolean;
  /** Maps degrees within `range` to the field's value. Decoding searches for its inverse. */
  encode: (degrees: number) => number | undefined;
}

/** A scale that applies to messages in which all of `when` hold. */
export interface ConditionalScale extends TemperatureScale {
  when: readonly Assignment[];
}

export function encodeBcd(value: number): number {
  return Math.floor(value / 10) * 16 + (value % 10);
}

export function convertToFahrenheit(celsius: number): number {
  return Math.round(celsius * 1.8 + 32);
}

function convertToCelsius(scale: TemperatureScale, degrees: number): number {
  return scale.isFahrenheit ? Math.round((degrees - 32) / 1.8) : degrees;
}

export function getCelsiusRange(scale: TemperatureScale): TemperatureRange {
  const [min, max] = scale.range;
  return { minC: convertToCelsius(scale, min), maxC: convertToCelsius(scale, max) };
}

/** Returns whole degrees Celsius, or undefined when the field's value is not on `scale`. */
export function readTemperature(message: Uint8Array, scale: TemperatureScale): number | undefined {
  const code = readField(message, scale.field);
  const [min, max] = scale.range;
  for (let degrees = min; degrees <= max; degrees++) {
    if (scale.encode(degrees) === code) return convertToCelsius(scale, degrees);
  }
  return undefined;
}

export function writeTemperature(
  message: Uint8Array,
  scale: TemperatureScale,
  celsius: number,
): void {
  const code = scale.encode(scale.isFahrenheit ? convertToFahrenheit(celsius) : celsius);
  if (code !== undefined) writeField(message, scale.field, code);
}
