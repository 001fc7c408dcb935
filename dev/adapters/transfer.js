import axios from 'axios';

import { readBlob, writeBlob } from './files';

/** File transfer over XMLHttpRequest, which unlike fetch reports upload progress. */
export const transfer = {
  async upload({ url, path, fieldName, mimeType, fields, headers, onProgress, signal }) {
    const file = new File([await readBlob(path)], path.split('/').pop(), { type: mimeType });
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append(fieldName, file);

    const { status, data } = await axios.post(url, form, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: () => true,
      onUploadProgress: ({ loaded, total }) =>
        onProgress?.({ sentBytes: loaded, totalBytes: total }),
    });
    return { status, body: data };
  },

  /** Rejects with an axios error, which carries `status` when the server answered. */
  async download({ url, path, headers, signal }) {
    const { data: blob } = await axios.get(url, { headers, signal, responseType: 'blob' });
    await writeBlob(path, blob);
    return { bytes: blob.size };
  },
};
