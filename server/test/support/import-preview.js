import { getRedirectPath, readFieldValue } from './office-client.js';

/** Opens the preview at `path`. Returns its text, and functions that use its links and forms. */
async function openPreview(office, path) {
  const { text } = await office.getPage(path);
  const [uploadPath, query = ''] = path.split('?');
  const planHash = readFieldValue(text, 'planHash');
  return {
    path,
    text,
    chooseOptions: (options) =>
      openPreview(office, `${uploadPath}?${new URLSearchParams(options)}`),
    async matchColumns(fields) {
      const response = await office.postForm(`${uploadPath}/columns?${query}`, fields);
      return openPreview(office, getRedirectPath(response));
    },
    confirmImport: (client = office) =>
      client.postForm(`${uploadPath}/confirm?${query}`, { planHash }),
  };
}

/** Uploads a file to import, and opens its preview. */
export async function previewUpload(office, kind, content, fileName = 'file.csv') {
  const csrfToken = readFieldValue(await office.readPage(`/imports/${kind}`), '_csrf');
  const response = await office.agent
    .post(`/office/imports/${kind}`)
    .field('_csrf', csrfToken)
    .attach('file', Buffer.from(content), fileName)
    .expect(303);
  return openPreview(office, getRedirectPath(response));
}
