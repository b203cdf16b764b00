import { useTranslation } from 'react-i18next';
import type { Need } from '@domain/family/byNeed';
import { totalMB } from '@domain/line/allowance';
import { forecastOf } from '@domain/line/forecast';
import type { Product } from '@domain/line/product';
import { isRunningLow } from '@domain/share/runningLow';
import { initialsOf } from '@domain/text';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { formatData, formatLine } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useOnline } from '../../stores/connection';
import { joinNotes } from '../share/formatShare';
import { giveFrom } from '../share/giveFrom';

interface Props {
  need: Need;
  /** The line with the most to spare for this one. */
  giver: Product | undefined;
}

export function FamilyRow({
  need: { line, leftMB, unlimited, canReceive },
  giver,
}: Props) {
  const { t } = useTranslation('family');
  const online = useOnline();
  const name = formatLine(line);
  const isLow = isRunningLow(line);
  const { daysOfDataLeft: count, runsOut } = forecastOf(
    line,
    leftMB,
    line.asOfMs,
  );
  const pace = count !== null && t(runsOut ? 'lasts' : 'enough', { count });
  const held = leftMB > 0 ? joinNotes(formatData(leftMB), pace) : t('empty');
  // Giving to the line that has the most would only move the shortage.
  const offers = canReceive && giver && totalMB(giver.parts) > leftMB;
  return (
    <CardRow
      icon="smartphone"
      initials={initialsOf(line.name ?? '') || undefined}
      tone={isLow ? 'bad' : 'brand'}
      title={name}
      subtitle={canReceive ? held : t(unlimited ? 'unlimited' : 'suspended')}
      subtitleColor={isLow ? 'bad' : 'quiet'}
      onPress={() => go('FamilyLine', { line: line.number })}
    >
      {offers && (
        <Button
          small
          variant="secondary"
          label={t('give')}
          spokenLabel={t('giveTo', { name })}
          disabled={!online}
          onPress={() => giveFrom(giver, line.number)}
        />
      )}
    </CardRow>
  );
}
