import { useTranslation } from 'react-i18next';
import { CardRow } from '../../../components/CardRow';
import { FieldButton } from '../../../components/FieldButton';
import { go } from '../../../navigation/go';
import { markStopSeen, type Stop } from './useStops';

export function StopRow({ stop: { key, title, body } }: { stop: Stop }) {
  const { t } = useTranslation('share');
  return (
    <CardRow
      icon="alert-triangle"
      tone="caution"
      title={title}
      subtitle={body}
      onPress={() => {
        markStopSeen(key);
        go('StandingGifts');
      }}
    >
      <FieldButton
        icon="x"
        label={t('dismiss')}
        onPress={() => markStopSeen(key)}
      />
    </CardRow>
  );
}
