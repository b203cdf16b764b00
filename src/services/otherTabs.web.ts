import type * as native from './otherTabs';

export const onWriteInOtherTab: typeof native.onWriteInOtherTab = listener =>
  window.addEventListener('storage', ({ key, newValue }) =>
    listener(key ?? '', newValue),
  );
