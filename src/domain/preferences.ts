import { z } from 'zod';

/** Each field has a default, so that values stored by an earlier version stay readable. */
export const preferencesSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).default('system'),
  temperatureUnit: z.enum(['C', 'F']).default('C'),
  hasSeenSelectionHint: z.boolean().default(false),
  /** `offered` follows the app's own question, and `requested` the system's permission prompt. */
  notificationPrompt: z.enum(['none', 'offered', 'requested']).default('none'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
