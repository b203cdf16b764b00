import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { ownLimitOn } from '@domain/share/limits';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useMembership } from '../../hooks/useFamily';
import { formatDay, formatLine } from '../../i18n/format';
import { go } from '../../navigation/go';
import { formatGB } from './formatShare';
import { useSharing } from './useSharing';

interface Props {
  line: Product;
  to: string;
  gb: number;
}

/** Says which of the holder's limits stops a send, on which line, and leads to it. */
export function OwnLimitBanner({ line, to, gb }: Props) {
  const { t } = useTranslation('share');
  const { rules, roomOf, otherOf } = useSharing();
  const member = useMembership();
  const limit = ownLimitOn(line, otherOf(to), gb, rules);
  if (!limit) {
    return null;
  }
  const { reserveGB, cycleCapGB } = line.sharing.settings;
  const { shareableGB } = roomOf(line);
  const isAboutAmount = limit === 'cap' || limit === 'reserve';
  const sentences = [
    t(`ownLimit.${limit}`, {
      line: formatLine(line),
      amount: formatGB((limit === 'cap' ? cycleCapGB : reserveGB) ?? 0),
      day: formatDay(line.cycle.renewsOn),
    }),
    isAboutAmount &&
      shareableGB > 0 &&
      t('ownLimit.upTo', { amount: formatGB(shareableGB) }),
    member && t('limits.setBy', { holder: member.holderName }),
  ];
  return (
    <Banner tone="bad" text={sentences.filter(Boolean).join(' ')}>
      <Button
        variant="link"
        label={t('limits.title')}
        spokenLabel={t('ownLimit.open')}
        onPress={() => go('ShareLimits', { line: line.number })}
      />
    </Banner>
  );
}
