import { createElement, type ComponentType } from 'react';
import { createRoot } from 'react-dom/client';
import { i18n } from '../src/i18n/i18n';
import './page.css';

/** Draws a React Native tree in the page. */
export function mount(Root: ComponentType) {
  const declareLanguage = () => {
    document.documentElement.lang = i18n.t('format.locale');
  };
  declareLanguage();
  i18n.on('languageChanged', declareLanguage);
  createRoot(document.getElementById('root')!).render(createElement(Root));
}
