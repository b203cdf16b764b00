import { createElement, type ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { i18n } from '../src/i18n/i18n';
import { startCrashReports } from '../src/services/crashReports/crashReports';
import './page.css';

/** A browser never fetches a script again once it has failed, as it does offline. */
function reloadWhenBackOnline() {
  window.addEventListener('online', () => window.location.reload());
}

/** Draws a React Native tree in the page. */
export function mount(Root: ComponentType) {
  startCrashReports();
  window.addEventListener('vite:preloadError', reloadWhenBackOnline);
  const declareLanguage = () => {
    document.documentElement.lang = i18n.t('format.locale');
  };
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);
  createRoot(document.getElementById('root')!).render(createElement(Root));
}
