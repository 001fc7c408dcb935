/**
 * Makes the history entry of a response to a post, such as a rejected form, load the form's page.
 * Back would otherwise show the browser's prompt to send the form again.
 */
export function replacePostEntry({ content: formPageUrl }) {
  history.replaceState(null, '', formPageUrl);
}

/** A preview that Back restores from the browser's page cache may have been confirmed since. */
export function reloadWhenRestored() {
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
}
