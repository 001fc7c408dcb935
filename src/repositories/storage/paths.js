/** Every path is relative to the document directory, which moves when iOS updates the app. */
export function createAccountPaths(accountId) {
  const root = `accounts/${accountId}`;
  const mediaDirectory = `${root}/media`;
  const guideDirectory = `${root}/guide`;
  const guideImageDirectory = `${guideDirectory}/images`;
  const examplePhotoDirectory = `${guideDirectory}/examples`;
  return {
    root,
    mediaDirectory,
    guideDirectory,
    guideImageDirectory,
    examplePhotoDirectory,
    getPhotoPath: (photoId) => `${mediaDirectory}/${photoId}.jpg`,
    getSignaturePath: (signatureId) => `${mediaDirectory}/${signatureId}.png`,
    getBundlePath: (fileId) => `${root}/bundles/${fileId}.json`,
    getGuidePath: (fileId) => `${guideDirectory}/${fileId}.json`,
    getGuideImagePath: (imageKey) => `${guideImageDirectory}/${imageKey}`,
    getExamplePhotoPath: (imageKey) => `${examplePhotoDirectory}/${imageKey}`,
  };
}
