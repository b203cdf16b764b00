import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Movement } from '@domain/books/movement';
import { formatPhone } from '@domain/identity/phone';
import { useIsActivating } from '../../hooks/useActivating';
import { Circle } from '../Circle';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { describeMovement } from './describeMovement';

export interface GiftProps {
  /** The reader's own name for the other line of a gift. */
  nameOf?(number: string): string | undefined;
  onOpenGift?(transferId: string): void;
}

export function MovementRow({
  movement,
  nameOf,
  onOpenGift,
}: GiftProps & { movement: Movement }) {
  const { t } = useTranslation();
  const activating = useIsActivating()(movement) && t('activating.label');
  const { otherNumber = '', ref } = movement;
  const { icon, tone, title, amounts, notes, why } = describeMovement(
    movement,
    nameOf?.(otherNumber) ?? formatPhone(otherNumber),
  );
  const details = [activating, notes, why].filter(Boolean).join('\n');
  const row = (
    <Row align={why ? 'flex-start' : 'center'}>
      <Circle icon={icon} tone={tone} size={36} />
      <Stack fill gap="none">
        <Row wrap gap="xs" align="flex-start" justify="space-between">
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Text variant="label" color={tone === 'brand' ? 'text' : tone}>
            {amounts[0]}
          </Text>
        </Row>
        <Row wrap gap="xs" align="flex-start" justify="space-between">
          {!!details && (
            <Text variant="caption" color="quiet" style={styles.title}>
              {details}
            </Text>
          )}
          {amounts.length > 1 && <Text variant="label">{amounts[1]}</Text>}
        </Row>
      </Stack>
    </Row>
  );
  return onOpenGift && otherNumber && ref ? (
    <Touchable onPress={() => onOpenGift(ref)}>{row}</Touchable>
  ) : (
    <Stack accessible>{row}</Stack>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: '55%' } });
