import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LastUpdated } from '../../../components/LastUpdated';
import { NoProduct } from '../../../components/NoProduct';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import type { ScreenProps } from '../../../navigation/routes';
import { PendingCalls } from '../../home/PendingCalls';
import { useDraft } from '../draft';
import { RequestsStrip } from './RequestsStrip';
import { ShareableCard } from './ShareableCard';
import { ShareForm } from './ShareForm';
import { WaitingRequests } from './WaitingRequests';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation('share');
  const { live, choices, product: line } = useSelectedProduct(isMobile);
  const lastMadeId = useDraft(state => state.lastMadeId);
  return (
    <Screen
      title={t('title')}
      action={
        line && (
          <RoundButton
            icon="sliders"
            tone="quiet"
            label={t('limits.title')}
            onPress={() => go('ShareLimits')}
          />
        )
      }
    >
      <LastUpdated live={live} />
      <PendingCalls />
      {!line && (
        <>
          <NoProduct live={live} wanted="mobile" />
          <Button
            variant="link"
            label={t('history')}
            onPress={() => go('ShareHistory')}
          />
        </>
      )}
      {line && (
        <>
          <ShareableCard line={line} lines={choices} />
          <RequestsStrip />
          {line.status === 'active' ? (
            <ShareForm key={lastMadeId} line={line} prefill={route.params} />
          ) : (
            <Banner tone="caution" text={t('suspended')} />
          )}
          <WaitingRequests />
        </>
      )}
    </Screen>
  );
}
