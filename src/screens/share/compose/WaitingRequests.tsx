import { Card } from '../../../components/Card';
import { RequestRow } from '../inbox/RequestRow';
import { useOpenRequests } from '../inbox/useOpenRequests';
import { useOwnLines } from '../useOwnLines';

/** The requests that wait for somebody else. One to a line of the customer's own is theirs to answer. */
export function WaitingRequests() {
  const { lineOf } = useOwnLines();
  const waiting = useOpenRequests('receiver').filter(
    request => !lineOf(request.otherNumber),
  );
  return (
    waiting.length > 0 && (
      <Card compact>
        {waiting.map(request => (
          <RequestRow key={request.id} request={request} />
        ))}
      </Card>
    )
  );
}
