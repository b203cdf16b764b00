import { REGION } from '@domain/contract';
import { emulators, firebaseOptions } from '../../config/backend';

const { projectId } = firebaseOptions;

/** The address of a function that answers plain HTTP. */
export const functionUrl = (path: string) =>
  emulators
    ? `http://${emulators.host}:${emulators.ports.functions}/${projectId}/${REGION}/${path}`
    : `https://${REGION}-${projectId}.cloudfunctions.net/${path}`;
