import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme/tokens';
import { trialFigures } from './trialFigures';

const TERMS = [
  { term: 'calls', icon: 'phone' },
  { term: 'sms', icon: 'message-square' },
  { term: 'free', icon: 'check-circle' },
] as const;

export function TrialTerms() {
  const { t } = useTranslation('plan');
  return (
    <Gradient style={styles.card}>
      <Stack accessible gap="none">
        <Text variant="display" color="onGradient">
          {t('trial.data', trialFigures())}
        </Text>
        <Text color="onGradient">{t('trial.length', trialFigures())}</Text>
      </Stack>
      {TERMS.map(({ term, icon }) => (
        <Row key={term} gap="sm">
          <Icon name={icon} size={16} color="onGradient" />
          <Text variant="small" color="onGradient">
            {t(`trial.terms.${term}`)}
          </Text>
        </Row>
      ))}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.xl, gap: space.md },
});
