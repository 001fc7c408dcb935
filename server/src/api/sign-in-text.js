import { AppError } from '../infrastructure/errors.js';

const TEXT_BY_LANGUAGE = {
  en: {
    title: 'Sign in',
    audience: 'For staff and contracted installers.',
    email: 'Email',
    password: 'Password',
    submit: 'Sign in',
    help: 'No account, or can’t get in? Ask your install team for a new link.',
    invalidTitle: 'This sign-in link isn’t valid',
    invalidAdvice: 'Close this page and start again from the Lineset app.',
    invalidDetail: 'If it happens again, tell your admin that this was refused:',
    formatError: (error) => error.message,
  },
  es: {
    title: 'Inicia sesión',
    audience: 'Para personal propio e instaladores contratados.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    submit: 'Iniciar sesión',
    help: '¿No tienes cuenta o no puedes entrar? Pide un enlace nuevo a tu equipo de instalación.',
    invalidTitle: 'Este enlace de acceso no es válido',
    invalidAdvice: 'Cierra esta página y empieza de nuevo desde la app Lineset.',
    invalidDetail: 'Si vuelve a pasar, dile a tu administrador que se rechazó esto:',
    formatError: ({ code, details }) =>
      ({
        invalid_credentials: 'Ese correo y esa contraseña no coinciden con una cuenta activa.',
        too_many_attempts: `Demasiados intentos. Vuelve a probar en ${Math.ceil(details?.retryAfterSeconds / 60)} min.`,
      })[code] ?? 'Algo falló en el servidor. Inténtalo de nuevo en un momento.',
  },
};

const LANGUAGES = Object.keys(TEXT_BY_LANGUAGE);

/** Takes OpenID Connect's `ui_locales`, which the app sends, and otherwise the browser's language. */
function getLanguage(request) {
  const requestedLanguage = String(request.query.ui_locales)
    .split(' ')
    .map((tag) => tag.split('-')[0])
    .find((language) => LANGUAGES.includes(language));
  return requestedLanguage ?? (request.acceptsLanguages(LANGUAGES) || LANGUAGES[0]);
}

/** Returns the sign-in view's `language`, `theme`, `text` and, for an `error`, `errorMessage`. */
export function getSignInAppearance(request, error) {
  const language = getLanguage(request);
  const text = TEXT_BY_LANGUAGE[language];
  const shownError = error instanceof AppError ? error : new AppError('internal_error');
  return {
    language,
    theme: ['light', 'dark'].find((theme) => theme === request.query.theme) ?? 'system',
    text,
    errorMessage: error && text.formatError(shownError),
  };
}
