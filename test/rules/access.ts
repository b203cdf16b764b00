export const CALLERS = [
  'signed out',
  'no role',
  'another customer',
  'owner',
  'agent',
  "the owner's member",
  'an ended member',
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
  /** A member has a collection of this name too, under their own uid. */
  membersToo?: true;
  /** A document that the rules would accept, where they look at its fields. */
  sample?(id: string, uid?: string): object;
}

/** By collection path, with every id in it spelled `owner`. */
export type AccessTable = Record<string, Access>;

export const READ = ['get', 'list'] as const;

export const serverOnly: Access = { allowed: {} };
export const ownerReads: Access = { allowed: { owner: READ } };
export const eachPersonReads: Access = { ...ownerReads, membersToo: true };
export const everyoneReads: Access = {
  allowed: Object.fromEntries(CALLERS.map(caller => [caller, READ])),
};
