const STAGE_LABELS = { documents: 'Reading the text', images: 'Preparing pictures' };
const CONNECTION_MESSAGE =
  'The upload wasn’t confirmed. The server may be failing, or you may be offline or signed out, so look at the draft before you try again.';

/** Returns the last complete line of a JSON Lines response that may still be arriving. */
function parseLastLine(request) {
  const isJsonLines = request.getResponseHeader('Content-Type')?.includes('jsonl');
  return JSON.parse((isJsonLines && request.responseText.split('\n').at(-2)) || '{}');
}

/** Uses XMLHttpRequest, because fetch does not report an upload's progress. */
function sendFile(form, file, showProgress) {
  const { _csrf: token, revision, mode } = Object.fromEntries(new FormData(form));
  const request = new XMLHttpRequest();
  request.upload.addEventListener('progress', ({ loaded, total }) => {
    showProgress(`Uploading ${file.name}…`, loaded / total);
  });
  request.addEventListener('progress', () => {
    const { stage, doneCount, totalCount } = parseLastLine(request).progress ?? {};
    if (!stage) return;
    if (totalCount > 1)
      showProgress(`${STAGE_LABELS[stage]}: ${doneCount} of ${totalCount}`, doneCount / totalCount);
    else showProgress(`${STAGE_LABELS[stage]}…`);
  });
  request.open(
    'POST',
    `${form.action}?${new URLSearchParams({ revision, mode, uploadName: file.name })}`,
  );
  request.setRequestHeader('Content-Type', 'application/octet-stream');
  request.setRequestHeader('X-CSRF-Token', token);
  request.send(file);
  return new Promise((resolve) => {
    request.addEventListener('loadend', () => resolve(parseLastLine(request)));
  });
}

function createProblemItem({ location, message }) {
  const item = document.createElement('li');
  item.append(
    Object.assign(document.createElement('strong'), { textContent: location }),
    Object.assign(document.createElement('p'), { textContent: message }),
  );
  return item;
}

export function attachGuideUpload(root) {
  const form = root.querySelector('form');
  const button = form.querySelector('button');
  const progressPanel = root.querySelector('[data-progress]');
  const problemPanel = root.querySelector('[data-problems]');

  /** With no `fraction`, the bar is indeterminate. */
  function showProgress(label, fraction) {
    const bar = progressPanel.querySelector('progress');
    progressPanel.querySelector('p').textContent = label;
    if (Number.isFinite(fraction)) bar.value = fraction;
    else bar.removeAttribute('value');
  }

  function setBusy(isBusy) {
    button.disabled = isBusy;
    progressPanel.hidden = !isBusy;
  }

  /** Without a response, the server may still have imported the file. */
  function showProblems(problems, { isRejected = true } = {}) {
    problemPanel.querySelector('[data-rejection]').hidden = !isRejected;
    problemPanel.querySelector('[data-interruption]').hidden = isRejected;
    problemPanel.querySelector('ul').replaceChildren(...problems.map(createProblemItem));
    problemPanel.hidden = false;
    problemPanel.focus();
  }

  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const [file] = form.elements.file.files;
    const maxBytes = Number(form.dataset.maxBytes);
    if (file.size > maxBytes) {
      const message = `The file is larger than the limit of ${maxBytes / 1024 / 1024} MB.`;
      showProblems([{ location: file.name, message }]);
      return;
    }
    problemPanel.hidden = true;
    setBusy(true);
    const { url, problems } = await sendFile(form, file, showProgress);
    setBusy(false);
    if (url) window.location.assign(url);
    else if (problems) showProblems(problems);
    else
      showProblems([{ location: file.name, message: CONNECTION_MESSAGE }], { isRejected: false });
  });
}
