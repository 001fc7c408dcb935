import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { LIMITS } from '../../domain/limits.js';
import {
  assertInvalidField,
  assertErrorResponse,
  listUploadedFiles,
  waitUntil,
} from '../support/assertions.js';
import { JPEG, createImage, createPaddedJpeg } from '../support/images.js';
import { startPartialUpload } from '../support/partial-upload.js';
import { createAssignedInstall } from '../support/scenarios.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
after(server.close);

const scenario = await createAssignedInstall(server);
const { phone, installId, deviceId } = scenario;

const createItems = (count) =>
  Array.from({ length: count }, () => phone.createAnswerItem('note', 'text'));
const saveNoteAt = (updatedAt) => phone.saveAnswer('note', 'text', { updatedAt });
const postAnswersBody = (type, body) => phone.send('post', '/outbox/answers').type(type).send(body);
const postMediaBody = (type, body) => phone.send('post', '/media').type(type).send(body);
const uploadFile = (file) => phone.uploadPhoto({ file });

async function sendLeavingNoFile(sendRequest) {
  const filesBefore = await listUploadedFiles(server.context);
  const response = await sendRequest();
  assert.deepEqual(await listUploadedFiles(server.context), filesBefore);
  return response;
}

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const UNTERMINATED_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

for (const [description, field, sendRequest] of [
  ['a malformed install id', 'id', () => phone.send('get', '/installs/42/bundle')],
  [
    'an upper-case device id',
    'deviceId',
    () => phone.deleteDevice('A'.repeat(8) + deviceId.slice(8)),
  ],
  ['a malformed media key', 'key', () => phone.send('get', '/media/not-a-key')],
  ['a malformed guide image key', 'key', () => phone.send('get', '/guide/images/a%2Fb.png')],
  ['a malformed percent escape', 'path', () => phone.send('get', '/media/%E0%A4%A')],
  ['a malformed idempotency key', 'idempotency-key', () => phone.submit({ itemId: 'first' })],
  ['no idempotency key', 'idempotency-key', () => phone.submit().unset('Idempotency-Key')],
  ['30 February', 'items.0.updatedAt', () => saveNoteAt('2027-02-30T10:00:00.000Z')],
  ['the year 0', 'items.0.updatedAt', () => saveNoteAt('0000-01-01T10:00:00.000Z')],
  ['a leap second', 'items.0.updatedAt', () => saveNoteAt('2016-12-31T23:59:60.000Z')],
  ['a number as an answer', 'items.0.value', () => phone.saveAnswer('note', 5)],
  ['an answer with no value', 'items.0.value', () => phone.saveAnswer('note', undefined)],
  ['NUL in a step id', 'items.0.stepId', () => phone.saveAnswer('a\0', 'text')],
  ['501 answers', 'items', () => phone.saveAnswers(createItems(LIMITS.answersPerRequest + 1))],
  ['NUL in a label', 'label', () => phone.saveDevice(deviceId, { label: 'a\0' })],
  ['an empty label', 'label', () => phone.saveDevice(deviceId, { label: '' })],
  ['an unpaired surrogate in a question', 'text', () => phone.escalate('a\uD83D')],
  ['NUL in a serial', 'serial', () => phone.commission('A\0')],
  ['malformed JSON', 'body', () => postAnswersBody('json', '{"installId":')],
  ['a JSON array', 'body', () => postAnswersBody('json', '[]')],
  ['an upload with no file', 'file', () => uploadFile(null)],
  ['an upload with two files', 'file', () => phone.uploadPhoto().attach('file', JPEG, 'second')],
  ['a photo with no step', 'stepId', () => phone.uploadSignature({ kind: 'photo', deviceId })],
  ['a signature with no name', 'managerName', () => phone.uploadPhoto({ kind: 'signature' })],
  ['a read-back that is not JSON', 'readBack', () => phone.uploadSignature({ readBack: '[' })],
  [
    'a name of 81 characters',
    'managerName',
    () => phone.uploadSignature({ managerName: 'x'.repeat(81) }),
  ],
  ['multipart with no boundary', 'body', () => postMediaBody('multipart/form-data', 'abc')],
]) {
  test(`rejects ${description}, naming ${field}`, async () => {
    assertInvalidField(await sendRequest(), field);
  });
}

for (const [description, status, code, sendRequest] of [
  ['an unknown path', 404, 'not_found', () => phone.send('get', '/unknown')],
  [
    'an unknown method',
    405,
    'method_not_allowed',
    () => phone.send('delete', `/installs/${installId}/bundle`),
  ],
  ['a text body', 415, 'unsupported_media_type', () => postAnswersBody('text', 'abc')],
  ['a JSON upload', 415, 'unsupported_media_type', () => postMediaBody('json', '{}')],
  ['an empty file', 415, 'unsupported_image', () => uploadFile(Buffer.alloc(0))],
  ['a text file', 415, 'unsupported_image', () => uploadFile(Buffer.from('not an image'))],
  [
    'a JPEG cut off in its header',
    415,
    'unsupported_image',
    () => uploadFile(JPEG.subarray(0, 20)),
  ],
  [
    'a WebP image',
    415,
    'unsupported_image',
    async () => uploadFile(await createImage().webp().toBuffer()),
  ],
  ['a blank question', 422, 'question_empty', () => phone.ask('  ')],
  [
    'a question of 1,001 characters',
    422,
    'question_too_long',
    () => phone.escalate('x'.repeat(1001)),
  ],
]) {
  test(`rejects ${description} with ${code}`, async () => {
    assertErrorResponse(await sendLeavingNoFile(sendRequest), status, code);
  });
}

test('removes the file of an upload whose fields are invalid', async () => {
  assertInvalidField(await sendLeavingNoFile(() => phone.uploadPhoto({ mediaId: '1' })), 'mediaId');
});

test('leaves no file after truncated multipart', async () => {
  const { length } = await listUploadedFiles(server.context);

  assertInvalidField(await postMediaBody(MULTIPART_TYPE, UNTERMINATED_PART), 'body');

  await waitUntil(async () => (await listUploadedFiles(server.context)).length === length);
});

test('accepts 500 answers', async () => {
  await phone.saveAnswers(createItems(LIMITS.answersPerRequest)).expect(200);
});

test('accepts a label of the greatest length that the app allows', async () => {
  await phone
    .saveDevice(randomUUID(), { label: '🔧'.repeat(LIMITS.deviceLabelLength) })
    .expect(200);
});

test('rejects a JSON body over 1 MB, naming the limit', async () => {
  const response = await phone.saveAnswer('note', 'x'.repeat(LIMITS.jsonBodyBytes));

  assertErrorResponse(response, 413, 'body_too_large');
  assert.match(response.body.message, /1 MB/);
});

test('accepts a JPEG whose dimensions follow 256 KB of metadata', async () => {
  const commentSegment = Buffer.concat([Buffer.from('fffeffff', 'hex')], 0xffff + 2);
  const segments = [JPEG.subarray(0, 2), ...Array(4).fill(commentSegment), JPEG.subarray(2)];

  await uploadFile(Buffer.concat(segments)).expect(200);
});

test('accepts a file of exactly 10 MB', async () => {
  await uploadFile(createPaddedJpeg(LIMITS.mediaBytes)).expect(200);
});

test('rejects a file over 10 MB, naming the limit', async () => {
  const response = await sendLeavingNoFile(() =>
    uploadFile(createPaddedJpeg(LIMITS.mediaBytes + 1)),
  );

  assertErrorResponse(response, 413, 'file_too_large');
  assert.match(response.body.message, /10 MB/);
});

test('rejects an image that is small on disk and over 50 megapixels', async () => {
  const file = await createImage(7100, 7100).png().toBuffer();

  const response = await sendLeavingNoFile(() => uploadFile(file));

  assertErrorResponse(response, 422, 'image_too_large');
  assert.match(response.body.message, /50 megapixels/);
});

test('removes the partial file of an upload that the phone abandons', async () => {
  const upload = await startPartialUpload(server, scenario);

  upload.abort();

  await waitUntil(async () => !(await listUploadedFiles(server.context)).includes(upload.filePath));
  assertErrorResponse(await phone.downloadMedia(upload.mediaId), 404, 'media_not_found');
});
