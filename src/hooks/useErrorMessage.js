import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** A native module's code is upper case, and its message is written for programmers. */
const LINESET_ERROR_CODE = /^[a-z_]+$/;

/**
 * Returns a function that puts an error into the technician's words: the app's own text for a local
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
