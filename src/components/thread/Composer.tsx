import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Field, type FieldProps } from '../Field';
import { NeedsConnection } from '../NeedsConnection';
import { RoundButton } from '../RoundButton';
import { useOnline } from '../../stores/connection';
import { TOUCH_SIZE } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { explain } from './explain';
import type { DraftState } from './useDraft';

interface Props extends Partial<FieldProps> {
  draft: DraftState;
}

export function Composer({ draft, end, ...field }: Props) {
  const { t } = useTranslation('support');
  const colors = useColors();
  const online = useOnline();
  return (
    <>
      <NeedsConnection />
      <Field
        hideLabel
        multiline
        label={t('message')}
        placeholder={t('messagePlaceholder')}
        value={draft.text}
        error={draft.reason && explain(draft.reason)}
        onChangeText={draft.type}
        {...field}
        end={
          <>
            {end}
            {draft.busy ? (
              <ActivityIndicator
                aria-label={t('sending')}
                color={colors.brand}
                style={styles.sending}
              />
            ) : (
              <RoundButton
                solid
                icon="arrow-up"
                label={t('send')}
                disabled={!online || !draft.text.trim()}
                onPress={draft.send}
              />
            )}
          </>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ sending: { width: TOUCH_SIZE } });
