import { findBestLanguageTag } from 'react-native-localize';

export const deviceLanguage = <Language extends string>(
  offered: readonly Language[],
) => findBestLanguageTag(offered)?.languageTag;
