import { startI18n } from '../src/i18n/i18n';
import { restoreFromDevice, watchDevice } from '../src/stores/launch';
import { mount } from '../web/mount';
import { Console } from './Console';

startI18n();
restoreFromDevice().finally(() => {
  watchDevice();
  mount(Console);
});
