import { defineMessages } from '../defineMessages';

export { agentConsole } from './agentConsole';

export const support = defineMessages({ es: {}, en: {} });
