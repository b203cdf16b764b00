export { askAssistant } from '../assistant/askAssistant';
export { answerChat, endChat, leaveChat } from '../assistant/handedOffChat';
export { markThreadRead } from './markThreadRead';
export { openCase } from './openCase';
export { answerCase, replyToCase, setCaseStatus } from './workOnCase';
