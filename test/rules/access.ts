export const CALLERS = [
  'signed out',
  'no role',
  'another customer',
  'owner',
  'agent',
] as const;

export const OPERATIONS = [
  'get',
  'list',
  'create',
  'update',
  'delete',
] as const;

type Operation = (typeof OPERATIONS)[number];

export interface Access {
  /** Whatever is not listed must be denied. */
  allowed: Partial<Record<(typeof CALLERS)[number], readonly Operation[]>>;
  /** A document that the rules would accept, where they look at its fields. */
  sample?(id: string): object;
}

/** By collection path, with every id in it spelled `owner`. */
export type AccessTable = Record<string, Access>;

export const READ = ['get', 'list'] as const;

export const serverOnly: Access = { allowed: {} };
export const ownerReads: Access = { allowed: { owner: READ } };
export const everyoneReads: Access = {
  allowed: Object.fromEntries(CALLERS.map(caller => [caller, READ])),
};
