import { defineMessages } from '../defineMessages';

export const places = defineMessages({ es: {}, en: {} });
