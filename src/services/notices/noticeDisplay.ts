import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { brand } from '../../config/brand';
import type { Notice, NoticeDisplay } from './PushService';
import { toastDisplay } from './toastDisplay';

let open: ((target: Notice['target']) => void) | null = null;
let tappedEarly: Notification | undefined;

function openNotification(notification: Notification | undefined) {
  const target = notification?.data?.target;
  tappedEarly = open ? undefined : notification;
  if (typeof target === 'string') {
    open?.(JSON.parse(target));
  }
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    openNotification(detail.notification);
  }
}

/** Call at launch, outside React: a tap may be what started the app. */
export function listenForNoticeTaps() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && openNotification(initial.notification));
  }
}

export const noticeDisplay: NoticeDisplay = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async show(notice) {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return toastDisplay.show(notice);
    }
    const channelId = await notifee.createChannel({
      id: 'account',
      name: brand.name,
      importance: AndroidImportance.HIGH,
    });
    // Android reads both texts as HTML.
    const plain = (text: string) =>
      Platform.OS === 'android'
        ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
        : text;
    await notifee.displayNotification({
      id: notice.id,
      title: plain(notice.title),
      body: plain(notice.body),
      data: { target: JSON.stringify(notice.target) },
      android: {
        channelId,
        smallIcon: 'ic_notice',
        color: brand.colors.light.brand,
        pressAction: { id: 'default' },
      },
    });
  },
  onOpen(listener) {
    const stopToasts = toastDisplay.onOpen(listener);
    open = listener;
    openNotification(tappedEarly);
    return () => {
      stopToasts();
      open = null;
    };
  },
  async clear() {
    await toastDisplay.clear();
    await notifee.cancelAllNotifications();
  },
};
