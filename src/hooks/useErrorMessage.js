import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that puts an error into the technician's words: the app's own text for a local
 * error, otherwise the server's message, translated by its code where the language has one.
 * @returns {(error: { code?: string, message?: string, details?: object }) => string}
 */
export function useErrorMessage() {
  const { t, i18n } = useTranslation('errors');
  return useCallback(
    ({ code, message, details }) => {
      if (!code) return t('unexpected');
      const key = [`errors:${code}`, `serverErrors:${code}`].find((name) => i18n.exists(name));
      return key ? t(key, { replace: details }) : message;
    },
    [t, i18n],
  );
}
