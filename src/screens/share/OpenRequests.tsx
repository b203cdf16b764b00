import { useTranslation } from 'react-i18next';
import { isMobile } from '@domain/line/product';
import { answerGbRequest } from '@domain/share/calls';
import { openRequestsAs } from '@domain/share/limits';
import type { OpenRequest, TransferRole } from '@domain/line/sharing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { Row } from '../../components/Stack';
import { useSelectedProduct } from '../../hooks/useAccount';
import { useCall } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { formatExpiry, formatGB, formatOwnLine } from './formatShare';
import { usePeople } from './usePeople';

interface CardProps {
  request: OpenRequest;
  /** Given when the customer has several. */
  line?: string;
}

function RequestCard({ request, line }: CardProps) {
  const { t } = useTranslation('share');
  const online = useOnline();
  const person = usePeople()(request);
  const decline = useCall(answerGbRequest);
  const { id, role } = request;
  const expiry = formatExpiry(request.expiresAtMs, useNow());
  const card = {
    initials: person.initials,
    title: t(role === 'giver' ? 'request.asksYou' : 'events.youAsked', {
      name: person.label,
      amount: formatGB(request.amountGB),
    }),
    subtitle: line ? `${expiry} · ${formatOwnLine(line)}` : expiry,
  };
  const review = () => go('Transfer', { id, role });

  if (role === 'receiver') {
    return <ListCard {...card} onPress={review} />;
  }
  return (
    <ListCard {...card}>
      {decline.reason && (
        <Banner tone="bad" text={t(`reasons.${decline.reason}`)} />
      )}
      <Row wrap gap="sm">
        <Button
          grow
          variant="secondary"
          label={t('request.decline')}
          busy={decline.busy}
          disabled={!online}
          onPress={() => decline.run({ id, answer: 'decline' })}
        />
        <Button
          grow
          label={t('request.review')}
          disabled={!online}
          onPress={review}
        />
      </Row>
    </ListCard>
  );
}

/** The open requests of all the customer's lines in one direction, most urgent first. */
export function OpenRequests({
  as,
  most,
}: {
  as: TransferRole;
  most?: number;
}) {
  const { choices: lines } = useSelectedProduct(isMobile);
  return lines
    .flatMap(line =>
      openRequestsAs(line, as).map(request => ({
        request,
        line: lines.length > 1 ? line.number : undefined,
      })),
    )
    .sort((a, b) => a.request.expiresAtMs - b.request.expiresAtMs)
    .slice(0, most)
    .map(card => <RequestCard key={card.request.id} {...card} />);
}
