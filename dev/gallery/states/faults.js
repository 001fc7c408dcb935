import { waitForever } from '../../fakes/faults';

/** Lets the first images of the guide download, and leaves the others in flight. */
export function stallGuideDownload({ api }) {
  const { downloadGuideImage } = api;
  let remainingCount = 8;
  api.downloadGuideImage = (image) =>
    remainingCount-- > 0 ? downloadGuideImage(image) : waitForever();
}
