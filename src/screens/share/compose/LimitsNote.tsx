import { useTranslation } from 'react-i18next';
import type { Product } from '@domain/line/product';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/format';
import type { Draft } from '../draft';
import { formatGB } from '../formatShare';
import { useSharing } from '../useSharing';

interface Props {
  line: Product;
  kind: Draft['kind'];
}

/** What is left of the limits that apply, and when they reset. */
export function LimitsNote({ line, kind }: Props) {
  const { t } = useTranslation('share');
  const { sends, requests, openRequests, belowCapGB } =
    useSharing().roomOf(line);
  const { reserveGB, sendsTo } = line.sharing.settings;
  const sentences =
    kind === 'send'
      ? [
          t('left.sends', { count: sends }),
          sendsTo !== 'anyone' && t(`left.${sendsTo}`),
          reserveGB && t('left.reserve', { amount: formatGB(reserveGB) }),
          belowCapGB !== null &&
            t('left.cap', {
              amount: formatGB(belowCapGB),
              day: formatDay(line.cycle.renewsOn),
            }),
        ]
      : [
          t('left.requests', { count: requests }),
          t('left.open', { count: openRequests }),
        ];
  return (
    <Text variant="caption" color="quiet" align="center">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
