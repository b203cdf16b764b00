import { collection } from '../collection';
import { chatMessageSchema, chatSchema } from './chat';

export const chats = (uid: string) =>
  collection(`users/${uid}/chats`, chatSchema);

export const chatMessages = (uid: string, chatId: string) =>
  collection(`users/${uid}/chats/${chatId}/messages`, chatMessageSchema);
