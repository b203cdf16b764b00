import { supportPolicy } from '@domain/support/policy';
import { formatNumber } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { support } from '../../i18n/messages/support';

export type SupportReason = keyof typeof support.es.reasons;

/** The sentence for a refusal, with the limit that it names. */
export const explain = (reason: SupportReason) =>
  i18n.t(`reasons.${reason}`, {
    ns: 'support',
    longest: formatNumber(supportPolicy.longestMessage),
    largestKB: supportPolicy.photo.largestKB,
  });
