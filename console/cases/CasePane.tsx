import { useTranslation } from 'react-i18next';
import { answerCase, setCaseStatus } from '@domain/support/calls';
import { cases } from '@domain/support/collections';
import { AGENT_STATUSES, caseAt } from '@domain/support/supportCase';
import { Chips } from '../../src/components/Chips';
import { useCall } from '../../src/hooks/useAction';
import { useNow } from '../../src/hooks/useNow';
import { statusBadge } from '../../src/components/thread/caseLooks';
import { CaseThread } from '../../src/components/thread/CaseThread';
import { MissingThread } from '../../src/components/thread/MissingThread';
import { useDraft } from '../../src/components/thread/useDraft';
import { useThread } from '../../src/components/thread/useThread';
import { call } from '../../src/stores/connection';
import type { ItemKey } from '../SplitView';
import { ThreadPane } from '../ThreadPane';

export function CasePane({ uid = '', id: caseId }: ItemKey) {
  const { t } = useTranslation('agentConsole');
  const nowMs = useNow();
  const live = useThread(cases, uid, caseId);
  const moving = useCall(setCaseStatus);
  const draft = useDraft(`${uid}/cases/${caseId}`, sent =>
    call(answerCase, { ...sent, uid, caseId }),
  );
  if (!live.data) {
    return <MissingThread live={live} />;
  }
  const supportCase = caseAt(live.data, nowMs);
  const closed = supportCase.status === 'closed';
  return (
    <ThreadPane
      thread={supportCase}
      refusal={moving.reason}
      control={
        !closed && (
          <Chips
            label={t('status')}
            value={AGENT_STATUSES.find(one => one === supportCase.status)}
            onChange={status => moving.run({ uid, caseId, status })}
            options={AGENT_STATUSES.map(value => ({
              value,
              label: statusBadge(value, 'agent').label,
            }))}
          />
        )
      }
      draft={draft}
      over={closed && t('caseClosed')}
    >
      <CaseThread supportCase={supportCase} reader="agent" />
    </ThreadPane>
  );
}
