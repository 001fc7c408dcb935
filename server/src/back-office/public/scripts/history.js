/**
 * Makes the history entry of a response to a post, such as a rejected form, load the form's page.
 * Back would otherwise show the browser's prompt to send the form again.
 */
export function replacePostEntry({ content: formPageUrl }) {
  const replaceEntry = () => history.replaceState(null, '', formPageUrl);
  // Until a sign-in that holds an unsent form is submitted, a reload must post that form again.
  const signInForm = document.querySelector('form:has([name="unsentForm"])');
  if (signInForm) signInForm.addEventListener('submit', replaceEntry);
  else replaceEntry();
}

/** A preview that Back restores from the browser's page cache may have been confirmed since. */
export function reloadWhenRestored() {
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
}
