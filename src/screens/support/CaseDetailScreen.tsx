import { useTranslation } from 'react-i18next';
import { replyToCase } from '@domain/support/calls';
import { cases } from '@domain/support/collections';
import { caseAt } from '@domain/support/supportCase';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/params';
import { call } from '../../stores/connection';
import { useUid } from '../../stores/session';
import { CaseThread } from '../../components/thread/CaseThread';
import { Composer } from '../../components/thread/Composer';
import { MissingThread } from '../../components/thread/MissingThread';
import { useDraft } from '../../components/thread/useDraft';
import { useReading } from './useReading';
import { useThread } from '../../components/thread/useThread';

export function CaseDetailScreen({ route }: ScreenProps<'CaseDetail'>) {
  const { t } = useTranslation('support');
  const caseId = route.params.id;
  const nowMs = useNow();
  const live = useThread(cases, useUid(), caseId);
  const supportCase = live.data && caseAt(live.data, nowMs);
  const draft = useDraft(`cases/${caseId}`, sent =>
    call(replyToCase, { ...sent, caseId }),
  );
  useReading('case', supportCase);

  const footer =
    supportCase?.status === 'closed' ? (
      <>
        <Banner tone="quiet" icon="lock" text={t('closed')} />
        {/* What was typed too late stays, to be copied. */}
        {!!draft.text && <Composer draft={draft} />}
        <Button label={t('newCase')} onPress={() => go('NewCase')} />
      </>
    ) : (
      <Composer draft={draft} />
    );
  return (
    <Screen
      title={t('caseTitle')}
      scroll={false}
      footer={supportCase && footer}
    >
      {supportCase ? (
        <CaseThread supportCase={supportCase} reader="user" />
      ) : (
        <MissingThread live={live} />
      )}
    </Screen>
  );
}
