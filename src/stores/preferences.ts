import { z } from 'zod';
import { createStored } from './storedState';

export const LANGUAGES = ['es', 'en'] as const;
export const THEMES = ['light', 'dark', 'system'] as const;

export const usePreferences = createStored(
  'device',
  'preferences',
  z.object({
    /** Null follows the device. */
    language: z.enum(LANGUAGES).nullable().catch(null),
    theme: z.enum(THEMES).catch('system'),
    notifications: z.boolean(),
  }),
  { language: null, theme: 'system', notifications: true },
);
