import { useTranslation } from 'react-i18next';
import { LANGUAGES, THEMES, usePreferences } from '../stores/preferences';
import { Chips } from './Chips';

const THEME_ICONS = {
  light: 'sun',
  dark: 'moon',
  system: 'smartphone',
} as const;

export function LanguageChips() {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      label={t('language')}
      value={LANGUAGES.find(language => language === i18n.language)}
      onChange={language => usePreferences.save({ language })}
      options={LANGUAGES.map(value => ({
        value,
        label: t(`languages.${value}`),
      }))}
    />
  );
}

export function ThemeChips() {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('theme')}
      value={usePreferences(preferences => preferences.theme)}
      onChange={theme => usePreferences.save({ theme })}
      options={THEMES.map(value => ({
        value,
        label: t(`themes.${value}`),
        icon: THEME_ICONS[value],
      }))}
    />
  );
}
