import { z } from 'zod';

/** Each field has a default, so that values stored by an earlier version stay readable. */
export const preferencesSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).default('system'),
  temperatureUnit: z.enum(['C', 'F']).default('C'),
  hasSeenSelectionHint: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
