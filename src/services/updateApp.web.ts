import type * as native from './updateApp';

export const updateApp: typeof native.updateApp = async () => {
  window.location.reload();
  return true;
};
