import { useEffect } from 'react';
import { localPush } from '../services/notices/localPush';
import { noticeDisplay } from '../services/notices/noticeDisplay';
import type { Notice } from '../services/notices/PushService';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';

// Not on unmount: that comes later, and would hide a toast that says why the session ended.
useSession.subscribe(({ uid }, before) => {
  if (before.uid && uid !== before.uid) {
    noticeDisplay.clear();
  }
});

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
    return () => stops.forEach(stop => stop());
  }, [onOpen]);
}
