import { enhanceForms } from './forms.js';
import { attachGuideUpload } from './guide-upload.js';
import { reloadWhenRestored, replacePostEntry } from './history.js';
import { startLiveUpdates } from './live-lists.js';
import { localizeTimes } from './local-time.js';
import { attachPhotoViewer } from './photo-viewer.js';
import { removeSentDraft } from './review-draft.js';
import { reportPresence } from './review-presence.js';
import { attachReviewForm } from './review.js';
import { watchRevision } from './revision-notice.js';
import { enableRings } from './rings.js';
import { attachDraftQuestion, attachSectionEditor } from './section-editor.js';
import { attachStepEditor } from './step-editor.js';
import { attachSelection } from './selection.js';

/** Centres the current link of a navigation that scrolls, without scrolling the page. */
function revealCurrentLink(link) {
  const list = link.parentElement;
  const [linkBounds, listBounds] = [link, list].map((element) => element.getBoundingClientRect());
  list.scrollBy(
    linkBounds.left - listBounds.left - (listBounds.width - linkBounds.width) / 2,
    linkBounds.top - listBounds.top - (listBounds.height - linkBounds.height) / 2,
  );
}

localizeTimes();
document.querySelectorAll('nav > [aria-current]').forEach(revealCurrentLink);
document.querySelectorAll('meta[name="form-page-url"]').forEach(replacePostEntry);
if (document.querySelector('[data-preview]')) reloadWhenRestored();
removeSentDraft();
document.querySelectorAll('.review-form').forEach(attachReviewForm);
document.querySelectorAll('[data-presence-url]').forEach(reportPresence);
enhanceForms();
document.querySelectorAll('[data-selection]').forEach(attachSelection);
document.querySelectorAll('dialog.viewer').forEach(attachPhotoViewer);
document.querySelectorAll('[data-revision-url]').forEach(watchRevision);
document.querySelectorAll('[data-guide-upload]').forEach(attachGuideUpload);
document.querySelectorAll('[data-section-editor]').forEach(attachSectionEditor);
document.querySelectorAll('[data-draft-question]').forEach(attachDraftQuestion);
document.querySelectorAll('[data-step-editor]').forEach(attachStepEditor);
document.querySelectorAll('.ring-dialog').forEach(enableRings);
if (document.querySelector('[data-badge]')) startLiveUpdates();
