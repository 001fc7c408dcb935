import { createCodedError } from '@repositories/errors.js';
import { ApiError } from '@services/api/errors.js';

// Replacements for a method of the fake API or of a fake adapter.

export const waitForever = () => new Promise(() => {});

export async function failWithServerError() {
  throw new ApiError('server_error', 'The server answered 503', { status: 503 });
}

export async function failWithFullDisk() {
  throw createCodedError('storage_full', 'No space left on device');
}
