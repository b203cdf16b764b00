import { useTranslation } from 'react-i18next';
import { isMobile, isUnlimited, type Product } from '@domain/line/product';
import { checkLine } from '@domain/share/limits';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { LastUpdated } from '../../../components/LastUpdated';
import { NoProduct } from '../../../components/NoProduct';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/Screen';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { go } from '../../../navigation/go';
import type { ScreenProps } from '../../../navigation/params';
import { FamilyCard } from '../../family/FamilyCard';
import { PendingCalls } from '../../home/PendingCalls';
import { useDraft } from '../draft';
import { useSharing, type Sharing } from '../useSharing';
import { MoreWays } from './MoreWays';
import { RequestsStrip } from './RequestsStrip';
import { ShareableCard } from './ShareableCard';
import { ShareForm } from './ShareForm';
import { WaitingRequests } from './WaitingRequests';

/** Why the form would be of no use. */
function stopOf(line: Product, { rules, roomOf }: Sharing) {
  if (checkLine(line, rules) === 'sharing_unavailable') {
    return rules.enabled ? 'barred' : 'everyone';
  }
  if (line.status !== 'active') {
    return 'suspended';
  }
  return isUnlimited(line, 'dataMB') && roomOf(line).heldGB === 0
    ? 'unlimited'
    : null;
}

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation('share');
  const { live, choices, product: line } = useSelectedProduct(isMobile);
  const lastMadeId = useDraft(state => state.lastMadeId);
  const sharing = useSharing();
  const stop = line && stopOf(line, sharing);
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
          {stop ? (
            <Banner
              tone={stop === 'unlimited' ? 'brand' : 'caution'}
              text={t(`stopped.${stop}`)}
            />
          ) : (
            <ShareForm key={lastMadeId} line={line} prefill={route.params} />
          )}
          <WaitingRequests />
          <FamilyCard />
          <MoreWays line={line} />
        </>
      )}
    </Screen>
  );
}
