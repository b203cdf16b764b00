import { defineMessages } from '../defineMessages';

export const contacts = defineMessages({ es: {}, en: {} });
