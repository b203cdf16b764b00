import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { open } from '../../navigation/go';
import { useUnreadThreads } from './useUnreadThreads';

/** A line for each case or chat with news, until it is opened. */
export function UnreadThreads({ most }: { most?: number }) {
  const { t } = useTranslation(['support', 'common']);
  return useUnreadThreads()
    ?.slice(0, most)
    .map(({ thread, news, target }) => (
      <Banner
        key={thread.id}
        tone={news === 'waiting_user' ? 'caution' : 'brand'}
        icon="life-buoy"
        text={t(`unread.${news}`)}
      >
        <Button
          variant="link"
          label={t('common:view')}
          spokenLabel={`${t('common:view')}: ${thread.preview}`}
          onPress={() => open(target)}
        />
      </Banner>
    ));
}
