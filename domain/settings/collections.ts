import { collection } from '../collection';
import { deletionSchema } from './deletion';

/** The carrier's record of account deletion requests. Server only. */
export const deletions = () => collection('deletions', deletionSchema);
