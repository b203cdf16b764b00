export type ContactsParams = {
  Contacts: undefined;
  /** With `id` it edits that contact; otherwise it adds one, starting from `name` and `phone`. */
  EditContact: { id?: string; name?: string; phone?: string } | undefined;
  ImportContact: undefined;
  PickContact: { mode: 'send' | 'request' } | undefined;
};
