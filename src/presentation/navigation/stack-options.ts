/** Each screen draws its own app bar through `Screen`. */
export const STACK_OPTIONS = { headerShown: false } as const;
