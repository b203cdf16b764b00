import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { FieldButton } from '../../components/FieldButton';
import { space } from '../../theme/tokens';

interface Props {
  query: string;
  onChange(query: string): void;
}

/** Stays above a list of people while it scrolls. */
export function SearchBox({ query, onChange }: Props) {
  const { t } = useTranslation('contacts');
  return (
    <View style={styles.box}>
      <Field
        hideLabel
        label={t('search.label')}
        placeholder={t('search.label')}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        end={
          !!query && (
            <FieldButton
              icon="x"
              label={t('search.clear')}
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
