import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Excludes native modules' errors, which have upper-case codes and technical messages. */
const LINESET_ERROR_CODE = /^[a-z_]+$/;

/**
 * Returns a function that maps an error to a user-facing message: the app's own text for a local
 * error, otherwise the server's message, translated by its code where the language has one.
 * @returns {(error: { code?: string, message?: string, details?: object }) => string}
 */
export function useErrorMessage() {
  const { t, i18n } = useTranslation('errors');
  return useCallback(
    ({ code, message, details }) => {
      if (!LINESET_ERROR_CODE.test(code ?? '')) return t('unexpected');
      const key = [`errors:${code}`, `serverErrors:${code}`].find((name) => i18n.exists(name));
      return key ? t(key, { replace: details }) : message;
    },
    [t, i18n],
  );
}
