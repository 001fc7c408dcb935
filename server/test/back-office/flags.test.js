import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { listFlagReasons } from '../../src/features/flag-reasons/queries.js';
import { assertErrorResponse } from '../support/assertions.js';
import { signInToOffice, startOfficeServer } from '../support/office-client.js';
import {
  getFlagFields,
  getReviewPath,
  openReview,
  postDecision,
  replyToFlag,
} from '../support/reviews.js';
import { createCompleteInstall, createSubmittedInstall } from '../support/scenarios.js';

const server = await startOfficeServer();
after(server.close);
const { office } = server;
const reviewer = await signInToOffice(server);
const [focusReason] = await listFlagReasons(server.context.pool);

const readFlags = async ({ phone }) => (await phone.readBundle()).flags;
const findReason = async (label) =>
  (await listFlagReasons(server.context.pool)).find((reason) => reason.label === label);

/** Returns a submitted install with one flag. `getFlag` takes the scenario. */
async function createFlaggedInstall(stepId, getFlag = () => ({})) {
  const scenario = await createSubmittedInstall(server);
  const fields = { decision: 'return', ...getFlagFields(scenario, stepId, getFlag(scenario)) };
  return { ...scenario, response: await postDecision(office, scenario, fields) };
}

const addFlag = (scenario, fields) =>
  reviewer.postForm(`/installs/${scenario.installId}/return-flags`, {
    ...getFlagFields(scenario, 'wiring', { comment: 'R is loose' }),
    ...fields,
  });

test('sends a ring to the phone', async () => {
  const getRings = ({ photoId }) => [{ mediaId: photoId, x: 0.25, y: 0.5 }];
  const scenario = await createFlaggedInstall('photos', (ids) => ({ rings: getRings(ids) }));

  assert.deepEqual((await readFlags(scenario))[0].rings, getRings(scenario));
});

test('rejects a ring on a photo that the step does not have, and keeps the text', async () => {
  const rings = [{ mediaId: randomUUID(), x: 0, y: 0 }];

  const { response } = await createFlaggedInstall('photos', () => ({ rings }));

  assert.match(response.text, /has been replaced[^]*>Redo this<\/textarea>/);
});

test('sends the Spanish text of a saved reason', async () => {
  const { id: reasonId, comment } = focusReason;

  const scenario = await createFlaggedInstall('photos', () => ({ reasonId, comment }));

  assert.equal((await readFlags(scenario))[0].spanishComment, 'Esta foto está desenfocada.');
});

test('sends no Spanish text for a comment that the reviewer edited', async () => {
  const scenario = await createFlaggedInstall('photos', () => ({ reasonId: focusReason.id }));

  assert.equal((await readFlags(scenario))[0].spanishComment, null);
});

test('counts a reason on the overview, also after it is deleted', async () => {
  await office.postForm('/flag-reasons/new', { label: 'Cover on', comment: 'Off', scope: 'any' });
  const { id: reasonId } = await findReason('Cover on');
  await createFlaggedInstall('photos', () => ({ reasonId }));

  await office.postForm(`/flag-reasons/${reasonId}/delete`);

  assert.equal(await findReason('Cover on'), undefined);
  assert.match(await office.readPage('/'), /Cover on<\/span>[^]{0,150}<strong>1 flag</);
  assert.match(await office.readPage(`/overview/flags/${reasonId}`), /Dining room/);
});

test('rejects a second reason with the same name', async () => {
  const reason = { label: 'out of FOCUS', comment: 'Blurred', scope: 'photo' };

  const response = await office.postForm('/flag-reasons/new', reason);

  assert.match(response.text, /id="label-error">Another reason has this name/);
});

test('lets only admins manage reasons', async () => {
  assert.equal((await reviewer.getPage('/flag-reasons')).status, 403);
});

test('offers the second reviewer’s flag, with its step, as an addition to the return', async () => {
  const scenario = await createSubmittedInstall(server);
  const postSecond = await openReview(reviewer, scenario);
  await postDecision(office, scenario, { decision: 'return', ...getFlagFields(scenario, 'note') });

  const { text } = await postSecond({ decision: 'return', ...getFlagFields(scenario, 'wiring') });

  assert.match(text, /\/return-flags"[^]*Dining room · wiring<\/span>[^]*>Redo this<\/textarea>/);
});

test('adds a flag and a comment to a return', async () => {
  const scenario = await createFlaggedInstall('note');

  await addFlag(scenario, { comment: 'One more' });

  const { install, flags } = await scenario.phone.readBundle();
  assert.deepEqual(
    [install.reviewComment, flags.map(({ stepId, kind }) => `${kind} ${stepId}`)],
    ['One more', ['return note', 'return wiring']],
  );
});

test('rejects a submit from a phone that has not seen an added flag', async () => {
  const scenario = await createFlaggedInstall('note');
  const { reviewedAt } = (await scenario.phone.readBundle()).install;
  await addFlag(scenario);

  const response = await scenario.phone.submit({ ...scenario.uploads, reviewedAt });

  assertErrorResponse(response, 409, 'submit_outdated');
});

test('keeps an addition that comes after the resubmission', async () => {
  const scenario = await createFlaggedInstall('note');
  await scenario.phone.submit(scenario.uploads).expect(200);

  const { text } = await addFlag(scenario);

  assert.match(text, /Your decision[^]*>R is loose<\/textarea>/);
});

test('shows the reviewer a reply to a flag after the resubmission', async () => {
  const scenario = await createFlaggedInstall('photos');
  await replyToFlag(scenario, (await readFlags(scenario))[0].id).expect(200);

  await scenario.phone.submit(scenario.uploads).expect(200);

  assert.match(await office.readPage(getReviewPath(scenario)), /That is a reflection/);
});

test('lists a reply to advice first in the final review', async () => {
  const scenario = await createCompleteInstall(server);
  await office.postForm(`/installs/${scenario.installId}/flags`, getFlagFields(scenario, 'note'));
  await replyToFlag(scenario, (await readFlags(scenario))[0].id).expect(200);

  await scenario.phone.submit(scenario.uploads).expect(200);

  const html = await office.readPage(getReviewPath(scenario));
  assert.match(html, /Look at these first[^]*Reply to advice[^]*That is a reflection/);
});

test('does not credit a technician with a reply that they resent for another', async () => {
  const scenario = await createFlaggedInstall('photos');
  const [{ id: flagId }] = await readFlags(scenario);

  await replyToFlag(scenario, flagId, { authorId: randomUUID() }).expect(200);

  assert.match(await office.readPage(getReviewPath(scenario)), /Unknown technician:/);
});

test('stores a repeated reply once', async () => {
  const scenario = await createFlaggedInstall('photos');
  const [{ id: flagId }] = await readFlags(scenario);
  const id = randomUUID();

  await replyToFlag(scenario, flagId, { id }).expect(200);
  await replyToFlag(scenario, flagId, { id }).expect(200);

  assert.equal((await readFlags(scenario))[0].messages.length, 1);
});

test('rejects a reply to a flag of another install', async () => {
  const [otherFlag] = await readFlags(await createFlaggedInstall('photos'));

  const response = await replyToFlag(await createFlaggedInstall('photos'), otherFlag.id);

  assertErrorResponse(response, 404, 'flag_not_found');
});
