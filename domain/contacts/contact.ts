import { z } from 'zod';
import { parsePhone } from '../identity/phone';
import { refuse, succeed } from '../result';
import { tidy } from '../text';
import { contactsPolicy } from './policy';

export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Ten digits or, for a number that lacks only its area code, as it was typed. */
  phone: z.string(),
  /** When it was edited, in milliseconds by the server's clock. */
  updatedAt: z.number(),
  /** When each field was. Without it, both date from `updatedAt`. */
  editedAt: z.object({ name: z.number(), phone: z.number() }).optional(),
  deleted: z.boolean(),
});
export type Contact = z.infer<typeof contactSchema>;

export const PERSON_FIELDS = ['name', 'phone'] as const;
export type PersonField = (typeof PERSON_FIELDS)[number];
export type Person = Pick<Contact, PersonField>;

export interface ContactChange extends Omit<Contact, 'updatedAt' | 'editedAt'> {
  /** The fields that the customer left as they were. */
  untouched?: readonly PersonField[];
}

export const byField = <T>(valueOf: (field: PersonField) => T) => ({
  name: valueOf('name'),
  phone: valueOf('phone'),
});

export const editedAtOf = (contact: Contact, field: PersonField) =>
  contact.editedAt?.[field] ?? contact.updatedAt;

export function parseContactName(typed: string) {
  const name = typed.replace(/\s+/g, ' ').trim();
  if (!tidy(name)) {
    return refuse('missing_name');
  }
  return name.length > contactsPolicy.nameLength
    ? refuse('name_too_long')
    : succeed({ name });
}

/** A number without its area code is kept: Share GB has the customer confirm one. */
export function parseContactPhone(typed: string) {
  const parsed = parsePhone(typed);
  if (parsed.ok) {
    return succeed({ phone: parsed.number });
  }
  const phone = tidy(typed);
  if (!phone) {
    return refuse('missing_number');
  }
  return parsed.reason === 'missing_area_code' &&
    phone.length <= contactsPolicy.phoneLength
    ? succeed({ phone })
    : refuse('invalid_number');
}

/** All that stays of a deleted contact, so that an older edit cannot bring it back. */
export const deletionOf = (id: string): ContactChange => ({
  id,
  name: '',
  phone: '',
  deleted: true,
});

const tieBreaker = ({ deleted, name, phone }: Contact) =>
  `${Number(deleted)}\n${name}\n${phone}`;

/** The newest version wins. Ties go to a deletion, and end alike in whatever order they arrive. */
export const beats = (version: Contact, other: Contact | undefined) =>
  !other ||
  (version.updatedAt === other.updatedAt
    ? tieBreaker(version) > tieBreaker(other)
    : version.updatedAt > other.updatedAt);

const newestOf = (standing: Contact | undefined, version: Contact) =>
  standing && !beats(version, standing) ? standing : version;

/**
 * The next version, with the newest of each field. It is `standing` itself if
 * the edit has nothing to add.
 */
export function applyEdit(standing: Contact | undefined, edit: Contact) {
  if (!standing || standing.deleted || edit.deleted) {
    return newestOf(standing, edit);
  }
  const wins = (field: PersonField) =>
    editedAtOf(edit, field) > editedAtOf(standing, field);
  const sourceOf = (field: PersonField) => (wins(field) ? edit : standing);
  return PERSON_FIELDS.some(wins)
    ? {
        ...edit,
        ...byField(field => sourceOf(field)[field]),
        editedAt: byField(field => editedAtOf(sourceOf(field), field)),
        updatedAt: Math.max(edit.updatedAt, standing.updatedAt + 1),
      }
    : standing;
}

/** The contacts that are left once `versions` are applied. */
export function mergeContacts(
  contacts: readonly Contact[],
  versions: readonly Contact[],
  apply = newestOf,
): Contact[] {
  const byId = new Map(contacts.map(contact => [contact.id, contact]));
  for (const version of versions) {
    byId.set(version.id, apply(byId.get(version.id), version));
  }
  return [...byId.values()].filter(contact => !contact.deleted);
}

/** Where contacts share a number, the one edited last stands for it. */
export function contactsByPhone(contacts: readonly Contact[]) {
  const byPhone = new Map<string, Contact>();
  for (const contact of contacts) {
    if (beats(contact, byPhone.get(contact.phone))) {
      byPhone.set(contact.phone, contact);
    }
  }
  return byPhone;
}
