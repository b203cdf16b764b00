import { serverOnly, type AccessTable } from '../../test/rules/access';

export const table: AccessTable = {
  apiKeys: serverOnly,
  webhooks: serverOnly,
  webhookErrors: serverOnly,
  'lines/owner/events': serverOnly,
  'lines/owner/sessions': serverOnly,
};
