import { createAccountThunk } from './accountThunk.js';

/** Takes `{ localUri, remoteKey }`, and resolves to the local file's source, else the server's. */
export const getMediaSource = createAccountThunk(
  async ({ api, files }, { localUri, remoteKey }) => {
    const isLocal = localUri && (!remoteKey || (await files.exists(localUri)));
    return isLocal ? { uri: await files.getUri(localUri) } : api.getMediaSource(remoteKey);
  },
);

/** Takes an image key, and resolves to the source of its local file. */
export const getGuideImageSource = createAccountThunk(async ({ account, files }, imageKey) => ({
  uri: await files.getUri(account.paths.getGuideImagePath(imageKey)),
}));

/** Takes the key of a step's example photo, and resolves to the source of its local file. */
export const getExamplePhotoSource = createAccountThunk(async ({ account, files }, imageKey) => ({
  uri: await files.getUri(account.paths.getExamplePhotoPath(imageKey)),
}));
