import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { createI18n, resolveLanguage } from '@i18n/index';
import { selectLanguageCode } from '@store/selectors';

const LanguageProvider = ({ children }) => {
  const language = resolveLanguage(useSelector(selectLanguageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;
