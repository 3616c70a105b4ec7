export type { ColorName, Tone } from './colors';
export * from './themed-styles';
export * from './tokens';
