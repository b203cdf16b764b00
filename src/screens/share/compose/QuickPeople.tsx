import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Circle } from '../../../components/Circle';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsHolder } from '../../../hooks/useAccount';
import { useAccountLines } from '../../../hooks/useFamily';
import { space } from '../../../theme/tokens';
import { usePeople } from '../usePeople';
import { useRecentTransfers } from '../useRecentTransfers';

const MOST_RECENT_PEOPLE = 6;

interface Choice {
  number: string;
  label: string;
  initials?: string;
}

/** The account's other lines, after the people they last shared with. */
function useChoices(from: string): Choice[] {
  const { t } = useTranslation('share');
  const personOf = usePeople();
  const isHolder = useIsHolder();
  const own = useAccountLines().map(line => line.number);
  const recent = new Map(
    useRecentTransfers()
      .data?.filter(transfer => !own.includes(transfer.otherNumber))
      .map(transfer => [transfer.otherNumber, personOf(transfer)]),
  );
  return [
    ...[...recent.values()].slice(0, MOST_RECENT_PEOPLE),
    ...own
      .filter(number => number !== from)
      .map(number => personOf({ otherNumber: number }))
      .map(person =>
        person.name || !isHolder || own.length > 2
          ? person
          : { ...person, label: t('person.otherLine') },
      ),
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
        style={styles.strip}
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
  strip: { flexGrow: 0 },
  choice: { alignItems: 'center', gap: space.xs, maxWidth: 180 },
});
