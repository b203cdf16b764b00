import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field } from '../../src/components/Field';
import { FieldButton } from '../../src/components/FieldButton';
import { Stack } from '../../src/components/Stack';
import { space } from '../../src/theme/tokens';
import type { CustomerSearch } from './useCustomerSearch';

export function SearchBar({ search }: { search: CustomerSearch }) {
  const { t } = useTranslation('desk');
  return (
    <Stack aria-busy={search.busy} style={styles.bar}>
      <Field
        hideLabel
        label={t('search.label')}
        placeholder={t('search.hint')}
        autoComplete="off"
        maxLength={200}
        value={search.typed}
        error={search.reason && t(`reasons.${search.reason}`)}
        onChangeText={search.setTyped}
        onSubmitEditing={search.submit}
        end={
          <FieldButton
            icon="search"
            label={t('search.go')}
            onPress={search.submit}
          />
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xl, paddingTop: space.md },
});
