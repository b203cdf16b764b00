import { z } from 'zod';
import { collection } from '../collection';
import { caseSchema } from './supportCase';
import { messageSchema } from './thread';

/** By uid. An agent has access for exactly as long as this document exists. */
export const agents = () =>
  collection('agents', z.object({ email: z.string() }));

export const cases = (uid: string) =>
  collection(`users/${uid}/cases`, caseSchema);

export const caseMessages = (uid: string, caseId: string) =>
  collection(`users/${uid}/cases/${caseId}/messages`, messageSchema);

/** By the case's id. Kept apart, so that lists and replies never carry it. */
export const casePhotos = (uid: string, caseId: string) =>
  collection(
    `users/${uid}/cases/${caseId}/photos`,
    z.object({ uri: z.string() }),
  );
