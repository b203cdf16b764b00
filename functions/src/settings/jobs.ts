import { deletions } from '@domain/settings/collections';
import { deletionSchema } from '@domain/settings/deletion';
import { firestore } from '../core/admin';
import { forEachDoc } from '../core/forEachDoc';
import { finishDeletion } from './finishDeletion';

const finishDeletions = (nowMs: number) =>
  forEachDoc(
    firestore().collection(deletions().path).where('dueAtMs', '<=', nowMs),
    doc => finishDeletion(deletionSchema.parse(doc.data()), nowMs),
  );

export const settingsJobs = { finishDeletions };
