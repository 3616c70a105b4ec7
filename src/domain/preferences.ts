import { z } from 'zod';

/** A field that is missing or unknown takes its default, so any version's values stay readable. */
export const preferencesSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).catch('system'),
  temperatureUnit: z.enum(['C', 'F']).catch('C'),
  hasSeenSelectionHint: z.boolean().catch(false),
  /** `offered` follows the app's own question, and `requested` the system's permission prompt. */
  notificationPrompt: z.enum(['none', 'offered', 'requested']).catch('none'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});
