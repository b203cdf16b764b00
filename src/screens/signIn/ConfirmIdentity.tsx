import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import type { Proof } from '../../stores/confirmation';
import { space } from '../../theme/tokens';
import { themedStyles } from '../../theme/useColors';
import { SignInForm } from './SignInForm';
import { useDeviceUnlock } from './useDeviceUnlock';
import { useSignIn } from './useSignIn';

interface Props {
  proof: Proof;
  onDecline(): void;
}

export function ConfirmIdentity({ proof, onDecline }: Props) {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const flow = useSignIn(useUser().data);
  const unlock = useDeviceUnlock(proof === 'presence');

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Logo />
          <Card title={t('confirm.title')}>
            {!flow.step && (
              <Text color="quiet">
                {t(proof === 'presence' ? 'confirm.idle' : 'confirm.password')}
              </Text>
            )}
            {!flow.step && unlock && (
              <Button
                icon="unlock"
                label={t('confirm.unlock')}
                onPress={unlock}
              />
            )}
            <SignInForm flow={flow} quiet={unlock !== null} />
          </Card>
          <Button
            variant="link"
            label={t('confirm.later')}
            onPress={onDecline}
          />
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xl,
    gap: space.xl,
  },
}));
