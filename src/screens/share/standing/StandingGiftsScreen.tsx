import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LiveList } from '../../../components/LiveList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useMembership } from '../../../hooks/useFamily';
import { go } from '../../../navigation/go';
import { useOwnLines } from '../useOwnLines';
import { StandingGiftCard } from './StandingGiftCard';
import { useStandingGifts } from './useStandingGifts';

export function StandingGiftsScreen() {
  const { t } = useTranslation('standing');
  const { live, lines } = useOwnLines();
  const gifts = useStandingGifts();
  const member = useMembership();
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={
        member ? (
          <Text variant="small" color="quiet" align="center">
            {t('setBy', { holder: member.holderName })}
          </Text>
        ) : (
          lines.length > 0 && (
            <Button
              icon="plus"
              label={t('add')}
              onPress={() => go('StandingGift')}
            />
          )
        )
      }
    >
      <LiveList
        live={{ ...live, data: live.data && gifts }}
        keyOf={({ line, id }) => `${line} ${id}`}
        renderItem={gift => <StandingGiftCard gift={gift} />}
        empty={
          <EmptyState
            icon="calendar"
            title={t('empty')}
            hint={t(lines.length > 1 ? 'emptyFamily' : 'emptyHint')}
          />
        }
      />
    </Screen>
  );
}
