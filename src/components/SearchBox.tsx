import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { space } from '../theme/tokens';

interface Props {
  label: string;
  query: string;
  onChange(query: string): void;
}

/** Stays above a list while it scrolls. */
export function SearchBox({ label, query, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Field
        hideLabel
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="search"
        maxLength={80}
        end={
          !!query && (
            <FieldButton
              icon="x"
              label={t('clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.xl, paddingTop: space.lg },
});
