import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Circle } from '../../components/Circle';
import { Gradient } from '../../components/Gradient';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { radius, space } from '../../theme/tokens';
import { SharingPicture } from './SharingPicture';

const PROMISES = [
  { key: 'usage', icon: 'pie-chart' },
  { key: 'share', icon: 'repeat' },
  { key: 'pay', icon: 'credit-card' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation('signIn');
  return (
    <Screen
      footer={
        <>
          <Button label={t('welcome.customer')} onPress={() => go('SignIn')} />
          <Button
            variant="secondary"
            label={t('welcome.prospect')}
            onPress={() => go('ProspectHome')}
          />
        </>
      }
    >
      <Gradient style={styles.hero}>
        <SharingPicture />
        <Text variant="heading" color="onGradient">
          {t('welcome.headline')}
        </Text>
      </Gradient>
      <Stack>
        {PROMISES.map(({ key, icon }) => (
          <Row key={key}>
            <Circle icon={icon} />
            <Text>{t(`welcome.${key}`)}</Text>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.card,
  },
});
