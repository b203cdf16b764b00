import { z } from 'zod';
import { collection } from '../collection';

export const storeSchema = z.object({
  id: z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/),
  name: z.string().min(1).max(80),
  /** Street, town and province: the search looks here too. */
  address: z.string().max(160).default(''),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  hours: z.string().min(1).max(200),
  /** An invented store, which the screen says is one. */
  sample: z.boolean().default(false),
});
export type Store = z.infer<typeof storeSchema>;

/** By id. Public. */
export const stores = () => collection('stores', storeSchema);
