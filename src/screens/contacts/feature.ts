import type { Feature } from '../../navigation/feature';

export type ContactsParams = {};

export const contacts: Feature<ContactsParams> = { routes: {} };
