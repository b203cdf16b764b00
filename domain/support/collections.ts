import { z } from 'zod';
import { collection } from '../collection';

/** By uid. An agent has access for exactly as long as this document exists. */
export const agents = () =>
  collection('agents', z.object({ email: z.string() }));
