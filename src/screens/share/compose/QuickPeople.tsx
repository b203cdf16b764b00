import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatPhone } from '@domain/identity/phone';
import { isMobile } from '@domain/line/product';
import { Circle } from '../../../components/Circle';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSelectedProduct } from '../../../hooks/useAccount';
import { space } from '../../../theme/tokens';
import { usePeople } from '../usePeople';
import { useRecentTransfers } from '../useRecentTransfers';

const MOST_RECENT_PEOPLE = 6;

interface Choice {
  number: string;
  label: string;
  initials?: string;
}

/** The customer's other lines, after the people they last shared with. */
function useChoices(from: string): Choice[] {
  const { t } = useTranslation('share');
  const personOf = usePeople();
  const own = useSelectedProduct(isMobile).choices.map(line => line.number);
  const recent = new Map(
    useRecentTransfers()
      .data?.filter(transfer => !own.includes(transfer.otherNumber))
      .map(transfer => [transfer.otherNumber, personOf(transfer)]),
  );
  return [
    ...[...recent.values()].slice(0, MOST_RECENT_PEOPLE),
    ...own
      .filter(number => number !== from)
      .map(number => ({
        number,
        label: own.length > 2 ? formatPhone(number) : t('person.otherLine'),
      })),
  ];
}

interface Props {
  from: string;
  chosen: string;
  onChoose(number: string): void;
}

export function QuickPeople({ from, chosen, onChoose }: Props) {
  const { t } = useTranslation('share');
  const choices = useChoices(from);
  return (
    choices.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Row role="radiogroup" aria-label={t('person.recent')} gap="lg">
          {choices.map(({ number, label, initials }) => (
            <Touchable
              key={number}
              role="radio"
              aria-checked={number === chosen}
              onPress={() => onChoose(number)}
              style={styles.choice}
            >
              <Circle
                icon="smartphone"
                initials={initials}
                solid={number === chosen}
              />
              <Text variant="caption" color="quiet" numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', gap: space.xs, maxWidth: 180 },
});
