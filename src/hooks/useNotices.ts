import { useEffect } from 'react';
import { localPush } from '../services/notices/localPush';
import { noticeDisplay } from '../services/notices/noticeDisplay';
import type { Notice } from '../services/notices/PushService';
import { usePreferences } from '../stores/preferences';

export const announce = (notice: Notice) => localPush.emit(notice);

export const askToNotify = () => localPush.requestPermission();

/** Shows the push service's messages for as long as the session lasts. */
export function useNotices(onOpen: (target: Notice['target']) => void) {
  useEffect(() => {
    const stops = [
      noticeDisplay.onOpen(onOpen),
      localPush.onMessage(notice => {
        if (usePreferences.getState().notifications) {
          noticeDisplay.show(notice);
        }
      }),
    ];
    return () => {
      stops.forEach(stop => stop());
      noticeDisplay.clear();
    };
  }, [onOpen]);
}
