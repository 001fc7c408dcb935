import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createI18n, resolveLanguage } from '@i18n/index';
import { selectPreferences } from '@store/selectors';

import { useAdapters } from './AdaptersContext';

const LanguageProvider = ({ children }) => {
  const { system } = useAdapters();
  const preferredLanguage = useSelector((state) => selectPreferences(state).language);
  const language = resolveLanguage(preferredLanguage, system.getLanguageCode());
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;
