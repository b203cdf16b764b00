import { defineMessages } from '../defineMessages';

export const prospect = defineMessages({ es: {}, en: {} });
