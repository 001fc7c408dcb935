import helmet from 'helmet';

/** A redirect URI as a CSP source: the origin of a web address, or the scheme of the app's. */
function getRedirectSource(redirectUri) {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

function createHeaders({ publicUrl }, { formAction, openerPolicy }) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        styleSrc: ["'self'"],
        frameAncestors: ["'none'"],
        formAction,
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
    crossOriginOpenerPolicy: { policy: openerPolicy },
  });
}

export function createSecurityHeaders(config) {
  return createHeaders(config, { formAction: ["'self'"], openerPolicy: 'same-origin' });
}

/**
 * Browsers apply `form-action` to the redirect that follows the form, and a sign-in popup needs
 * its opener to deliver the code.
 */
export function createSignInSecurityHeaders(config) {
  const redirectSources = new Set(config.redirectUris.map(getRedirectSource));
  return createHeaders(config, {
    formAction: ["'self'", ...redirectSources],
    openerPolicy: 'unsafe-none',
  });
}
