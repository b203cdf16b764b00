import { useTranslation } from 'react-i18next';
import { caseMessages } from '@domain/support/collections';
import type { SupportCase } from '@domain/support/supportCase';
import { Banner } from '../Banner';
import { formatLastMoment } from '../../i18n/format';
import { Bubble, type Reader } from './Bubble';
import { CaseSummary } from './CaseSummary';
import { MessageList } from './MessageList';

interface Props {
  supportCase: SupportCase;
  reader: Reader;
}

export function CaseThread({ supportCase, reader }: Props) {
  const { t } = useTranslation('support');
  const { uid, id, status, messageCount, closesAtMs } = supportCase;
  const justOpened = reader === 'user' && status === 'open' && !messageCount;
  return (
    <MessageList
      messages={caseMessages(uid, id)}
      renderMessage={message => <Bubble message={message} reader={reader} />}
      opening={<CaseSummary supportCase={supportCase} reader={reader} />}
      closing={
        closesAtMs ? (
          <Banner
            tone="good"
            text={t(`resolved.${reader}`, {
              until: formatLastMoment(closesAtMs),
            })}
          />
        ) : (
          justOpened && <Banner tone="brand" text={t('received')} />
        )
      }
    />
  );
}
