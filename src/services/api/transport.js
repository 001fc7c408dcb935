import axios from 'axios';

import { ApiError, createOfflineError } from './errors.js';
import { runWithIdleTimeout } from './timeout.js';

const HEALTH_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** These failures arise on the phone, so they say nothing about the connection. */
const LOCAL_ERROR_CODES = ['aborted', 'file_missing', 'storage_full'];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

const isErrorBody = (body) => typeof body?.code === 'string' && typeof body.message === 'string';

/**
 * Sends requests, and distinguishes the API's responses from those of a proxy or a captive portal.
 * Every failure rejects with an `ApiError`, or with the adapter's error when it is local.
 */
export function createTransport({ baseUrl, transfer, clock, httpAdapter }) {
  const http = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    responseType: 'text',
    validateStatus: () => true,
  });
  /** The last response of each path that `revalidate` has requested. */
  const cachedResponses = new Map();

  /** A captive portal answers with a page or a redirect; only our server answers 204. */
  function checkHealth() {
    const send = ({ signal }) => http.request({ method: 'HEAD', url: '/health', signal });
    return runWithIdleTimeout(send, { clock, timeoutMs: HEALTH_TIMEOUT_MS }).then(
      (response) => response.status === 204,
      () => false,
    );
  }

  /** Returns `error` when the server is reachable, and otherwise an `offline` error. */
  async function diagnoseFailure(error) {
    return (await checkHealth()) ? error : createOfflineError();
  }

  async function sendWithHealthCheck(send, options) {
    try {
      return await runWithIdleTimeout(send, { clock, ...options });
    } catch (cause) {
      if (LOCAL_ERROR_CODES.includes(cause.code)) throw cause;
      const code = cause.code === 'timeout' ? 'timeout' : 'server_error';
      throw await diagnoseFailure(
        new ApiError(code, cause.message, { status: cause.status, cause }),
      );
    }
  }

  /** `expectedField` is a field that the API's success body has; without it, 204 is expected. */
  async function readResponse({ status, text }, expectedField) {
    const body = parseJson(text);
    const isSuccess = expectedField
      ? status >= 200 && status < 300 && body?.[expectedField] !== undefined
      : status === 204;
    if (isSuccess) return body;

    if (!isErrorBody(body)) {
      const message = `The response with status ${status} did not come from the API`;
      throw await diagnoseFailure(
        new ApiError('server_error', message, { status, details: { status } }),
      );
    }
    if (status >= 500) throw new ApiError('server_error', body.message, { status });
    throw new ApiError(body.code, body.message, {
      status,
      details: body.details,
      isClientError: true,
    });
  }

  async function sendRequest({ method = 'GET', path, body, headers }) {
    const send = ({ signal, restartTimeout }) =>
      http.request({
        method,
        url: path,
        data: body,
        headers,
        signal,
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      });
    const response = await sendWithHealthCheck(send, { timeoutMs: REQUEST_TIMEOUT_MS });
    return { status: response.status, text: response.data, headers: response.headers };
  }

  async function request(options) {
    return readResponse(await sendRequest(options), options.expectedField);
  }

  /**
   * Resolves to the current body of a GET, which is transferred only if it differs from the last.
   * `timeField` is a field of the body that has the server's time, which a 304 has as a header.
   */
  async function revalidate({ path, headers, expectedField, timeField }) {
    const cached = cachedResponses.get(path);
    const condition = cached && { 'If-None-Match': cached.headers.etag };
    const response = await sendRequest({ path, headers: { ...headers, ...condition } });
    if (cached && response.status === 304) {
      const body = await readResponse(cached, expectedField);
      return timeField ? { ...body, [timeField]: response.headers['server-time'] } : body;
    }
    const body = await readResponse(response, expectedField);
    if (response.headers.etag) cachedResponses.set(path, response);
    return body;
  }

  return {
    checkHealth,
    request,
    revalidate,

    async upload({ path, file, fields, headers, expectedField, onProgress, signal }) {
      const send = (controls) =>
        transfer.upload({
          url: baseUrl + path,
          path: file.path,
          fieldName: 'file',
          mimeType: file.mimeType,
          fields,
          headers,
          signal: controls.signal,
          onProgress: (progress) => {
            controls.restartTimeout();
            onProgress?.(progress);
          },
        });
      const { status, body } = await sendWithHealthCheck(send, {
        timeoutMs: UPLOAD_TIMEOUT_MS,
        signal,
      });
      return readResponse({ status, text: body }, expectedField);
    },

    /** `isValid(bytes)` distinguishes the file from a captive portal's page. */
    async download({ path, filePath, headers, isValid }) {
      const send = ({ signal }) =>
        transfer.download({ url: baseUrl + path, path: filePath, headers, signal });
      const { bytes } = await sendWithHealthCheck(send, { timeoutMs: DOWNLOAD_TIMEOUT_MS }).catch(
        async (error) => {
          // A failed download has no body, so a plain request fetches the API's reason.
          if (error.status >= 400 && error.status < 500) await request({ path, headers });
          throw error;
        },
      );
      if (await isValid(bytes)) return;
      throw await diagnoseFailure(
        new ApiError('server_error', `GET ${path} returned an unexpected file of ${bytes} bytes`),
      );
    },
  };
}
