import Toast from 'react-native-toast-message';
import type { Notice, NoticeDisplay } from './PushService';

let open: ((target: Notice['target']) => void) | null = null;

export const toastDisplay: NoticeDisplay = {
  requestPermission: async () => true,
  show: async ({ title, body, target }) =>
    Toast.show({
      type: 'info',
      text1: title,
      text2: body,
      onPress() {
        Toast.hide();
        open?.(target);
      },
    }),
  onOpen(listener) {
    open = listener;
    return () => {
      open = null;
    };
  },
  clear: async () => Toast.hide(),
};
