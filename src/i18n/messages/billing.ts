import { defineMessages } from '../defineMessages';

export const billing = defineMessages({
  es: { balance: 'Saldo' },
  en: { balance: 'Balance' },
});
