import { enhanceForms } from './forms.js';
import { watchRevision } from './live-updates.js';
import { localizeTimes } from './local-time.js';
import { attachPhotoViewer } from './photo-viewer.js';

localizeTimes();
enhanceForms();
document.querySelectorAll('dialog.viewer').forEach(attachPhotoViewer);
document.querySelectorAll('[data-revision-url]').forEach(watchRevision);
