import { noticeDisplay } from './noticeDisplay';
import type { Notice, PushService } from './PushService';

const listeners = new Set<(notice: Notice) => void>();

/** Delivers the messages that the running app itself emits. */
export const localPush: PushService & { emit(notice: Notice): void } = {
  requestPermission: () => noticeDisplay.requestPermission(),
  getToken: async () => 'local',
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  emit: notice => listeners.forEach(listener => listener(notice)),
};
