import { servePreview } from '../../e2e/support/previewBuild.js';
import { buildGallery, GALLERY_DIRECTORY } from './build.js';

await buildGallery();
const { url } = await servePreview({ directory: GALLERY_DIRECTORY });
console.log(`\nScreen gallery  ${url}/gallery.html\n\nPress Ctrl-C to stop.`);
