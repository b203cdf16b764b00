import { defineMessages } from '../defineMessages';

export const support = defineMessages({ es: {}, en: {} });
