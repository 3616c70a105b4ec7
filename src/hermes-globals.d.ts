/** Provided by Hermes, but absent from React Native's type definitions. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
