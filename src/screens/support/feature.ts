import { isMobile } from '@domain/line/product';
import { i18n } from '../../i18n/i18n';
import type { Feature } from '../../navigation/feature';
import { AssistantScreen } from '../assistant/AssistantScreen';
import { PhoneSetupScreen } from '../phoneSetup/PhoneSetupScreen';
import { CaseDetailScreen } from './CaseDetailScreen';
import { HelpScreen } from './HelpScreen';
import { NewCaseScreen } from './NewCaseScreen';
import type { SupportParams } from './params';
import { ReplyNotices } from './ReplyNotices';
import { SupportScreen } from './SupportScreen';

export const support: Feature<SupportParams> = {
  routes: {
    Help: { path: '', screen: () => HelpScreen },
    Support: {
      path: 'cases',
      screen: () => SupportScreen,
      tile: {
        icon: 'life-buoy',
        label: () => i18n.t('title', { ns: 'support' }),
        places: { home: 5, help: 2 },
      },
    },
    NewCase: { path: 'new-case', screen: () => NewCaseScreen },
    CaseDetail: {
      path: 'cases/:id',
      screen: () => CaseDetailScreen,
      resultOf: ['openCase'],
    },
    Assistant: {
      path: 'assistant',
      screen: () => AssistantScreen,
      tile: {
        icon: 'message-circle',
        label: () => i18n.t('title', { ns: 'assistant' }),
        places: { home: 6, help: 1 },
      },
    },
    PhoneSetup: {
      path: 'phone-setup',
      screen: () => PhoneSetupScreen,
      tile: {
        icon: 'tool',
        label: () => i18n.t('title', { ns: 'phoneSetup' }),
        places: { help: 3 },
        suits: isMobile,
      },
    },
  },
  watcher: () => ReplyNotices,
};
