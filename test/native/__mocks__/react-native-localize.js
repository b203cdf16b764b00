exports.findBestLanguageTag = () => ({ languageTag: 'en', isRTL: false });
