import { z } from 'zod';
import { collection } from '../collection';
import { contactSchema } from './contact';

/** Written by the app itself. `syncedAt` is the server's timestamp of the last write. */
export const contacts = (uid: string) =>
  collection(
    `users/${uid}/contacts`,
    contactSchema.extend({ userId: z.string(), syncedAt: z.unknown() }),
  );
