const IMAGES_URL = '/office/drafts/guide/images';

/** @param {Response | null} response a failed request's, or null when none arrived */
export function describeFailure(response) {
  if (response?.status >= 500) return 'The server couldn’t finish. Try again in a moment.';
  return 'Check your connection and that you’re still signed in.';
}

/** Resolves with the response, or with null when the server or the session is gone. */
export function postWithCsrfToken(url, form, body, headers) {
  const options = { method: 'POST', body, redirect: 'error' };
  return fetch(url, {
    ...options,
    headers: { 'X-CSRF-Token': form.elements._csrf.value, ...headers },
  }).catch(() => null);
}

/**
 * Stores a picture for the guide or a step. The form's file input states the size limit.
 * @returns {Promise<{ key: string } | { message: string }>}
 */
export async function uploadPicture(form, file) {
  const maxBytes = Number(form.querySelector('input[type="file"]').dataset.maxBytes);
  if (file.size > maxBytes) {
    return { message: `This picture is larger than the limit of ${maxBytes / 1024 / 1024} MB.` };
  }
  const response = await postWithCsrfToken(IMAGES_URL, form, file, {
    'Content-Type': 'application/octet-stream',
  });
  const result = await response?.json().catch(() => null);
  return result ?? { message: `The picture wasn’t added. ${describeFailure(response)}` };
}
