import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { Awaiting } from '../../../components/Awaiting';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LastUpdated } from '../../../components/LastUpdated';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { brand } from '../../../config/brand';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import type { ScreenProps } from '../../../navigation/routes';
import { PendingCalls } from '../../home/PendingCalls';
import { useDraft } from '../draft';
import { OpenRequests } from '../OpenRequests';
import { ShareableCard } from './ShareableCard';
import { ShareForm } from './ShareForm';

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
      {!live.data && <Awaiting live={live} />}
      {live.data && !line && (
        <EmptyState
          icon="repeat"
          title={t('noMobile')}
          hint={t('noMobileHint', { help: brand.helpNumbers.fromAnywhere })}
        >
          <Button
            variant="secondary"
            label={t('history.title')}
            onPress={() => go('ShareHistory')}
          />
        </EmptyState>
      )}
      {line && (
        <>
          <ShareableCard line={line} lines={choices} />
          <OpenRequests as="giver" />
          {line.status === 'active' ? (
            <ShareForm key={lastMadeId} line={line} prefill={route.params} />
          ) : (
            <Banner tone="caution" text={t('suspended')} />
          )}
          <OpenRequests as="receiver" />
        </>
      )}
    </Screen>
  );
}
