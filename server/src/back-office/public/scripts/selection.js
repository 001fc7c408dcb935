/** Keeps a list's row checkboxes, its page checkbox, "all that match" and its count in agreement. */
export function attachSelection(form) {
  const rowBoxes = [...form.querySelectorAll('[name="installId"]')];
  const pageBox = form.querySelector('[data-select-page]');
  const allBox = form.querySelector('[name="isAllSelected"]');

  function update({ target }) {
    if (target === pageBox || (target === allBox && allBox.checked)) {
      for (const box of rowBoxes) box.checked = target.checked;
    }
    const checkedCount = rowBoxes.filter((box) => box.checked).length;
    pageBox.checked = checkedCount === rowBoxes.length;
    pageBox.indeterminate = checkedCount > 0 && !pageBox.checked;
    if (allBox && !pageBox.checked) allBox.checked = false;
    const countText = allBox?.checked ? allBox.dataset.count || 'All' : checkedCount;
    form.querySelector('[data-selected-count]').textContent = `${countText} selected`;
  }

  form.addEventListener('change', update);
  // After Back, the browser restores the checkboxes without a change event.
  window.addEventListener('pageshow', update);
}
