import { ApiError } from '@services/api/errors';

/** A request that stays in flight. */
export const waitForever = () => new Promise(() => {});

export async function failWithServerError() {
  throw new ApiError('server_error', 'The server answered 503', { status: 503 });
}

export async function failWithFullDisk() {
  throw Object.assign(new Error('No space left on device'), { code: 'storage_full' });
}

/** Lets the first images of the guide download, and leaves the others in flight. */
export function stallGuideDownload({ api }) {
  const { downloadGuideImage } = api;
  let remainingCount = 8;
  api.downloadGuideImage = (image) =>
    remainingCount-- > 0 ? downloadGuideImage(image) : waitForever();
}
