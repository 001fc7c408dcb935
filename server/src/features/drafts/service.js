import { isDeepStrictEqual } from 'node:util';
import { withTransaction } from '../../infrastructure/database/transaction.js';
import { AppError, requireRecord } from '../../infrastructure/errors.js';
import { getFingerprint } from '../../infrastructure/fingerprint.js';
import { findGuide, findLatestGuide } from '../guide/queries.js';
import { findLatestTemplate, findTemplate } from '../templates/queries.js';
import { findDraftRow, lockPublishing, setOfficeBaseVersion, updateDraft } from './queries.js';

/**
 * @typedef {'guide' | 'surveys'} DraftKind
 *
 * @typedef {object} Draft
 * @property {object} content `{ sections, images }` for the guide, and `{ steps }` for the surveys.
 * @property {number} revision Increases with each edit and publication.
 * @property {boolean} isEdited
 * @property {object} publishedContent The latest version's, or empty content.
 * @property {number | null} publishedVersion
 * @property {number | null} baseVersion The version on which the edits were made.
 * @property {string | null} updatedByName
 * @property {Date} updatedAt
 */

const DRAFT_TYPES = {
  guide: {
    findLatest: findLatestGuide,
    findVersion: findGuide,
    getContent: (guide) => ({
      sections: guide?.sections.map(({ version, ...section }) => section) ?? [],
      images: guide?.images ?? [],
    }),
  },
  surveys: {
    findLatest: findLatestTemplate,
    findVersion: findTemplate,
    getContent: (template) => ({ steps: template?.steps ?? [] }),
  },
};

/**
 * @param {DraftKind} kind
 * @returns {Promise<Draft>} the latest published version, until someone edits it
 */
export async function getDraft(client, kind) {
  const { findLatest, getContent } = DRAFT_TYPES[kind];
  const row = await findDraftRow(client, kind);
  const latest = await findLatest(client);
  const publishedContent = getContent(latest);
  const publishedVersion = latest?.version ?? null;
  const isEdited = row.content !== null;
  return {
    ...row,
    content: row.content ?? publishedContent,
    baseVersion: isEdited ? row.baseVersion : publishedVersion,
    isEdited,
    publishedContent,
    publishedVersion,
  };
}

function createConflictError({ updatedByName }) {
  return new AppError('draft_changed', { editorName: updatedByName ?? 'Someone' });
}

async function lockDraft(client, kind, expectedRevision) {
  await lockPublishing(client);
  const draft = await getDraft(client, kind);
  if (expectedRevision !== undefined && expectedRevision !== draft.revision) {
    throw createConflictError(draft);
  }
  return draft;
}

/**
 * Checks one section or step, so that edits to different ones do not conflict.
 * @param {object | undefined} item the draft's section or step, if it is still there
 * @param {string} expectedFingerprint that of the item as the editor saw it
 * @throws {AppError} draft_changed
 */
export function assertItemUnchanged(draft, item, expectedFingerprint) {
  if (getFingerprint(item) !== expectedFingerprint) throw createConflictError(draft);
}

/**
 * Like `changeDraft`, in the caller's transaction.
 * @param {import('pg').PoolClient} client
 */
export async function applyDraftChange(client, kind, { actorId, revision }, getNextContent) {
  const draft = await lockDraft(client, kind, revision);
  const nextContent = await getNextContent(draft.content, draft);
  const content = isDeepStrictEqual(nextContent, draft.publishedContent) ? null : nextContent;
  await updateDraft(client, kind, { content, baseVersion: draft.baseVersion, actorId });
}

/**
 * Replaces a draft's content with a function of it.
 * @param {DraftKind} kind
 * @param {{ actorId: string, revision?: number }} edit `revision` is the one that the editor saw.
 *   Omit it for a change that overwrites nothing, or that calls `assertItemUnchanged`.
 * @param {(content: object, draft: Draft) => object | Promise<object>} getNextContent must not
 *   mutate `content`
 * @throws {AppError} draft_changed
 */
export function changeDraft({ pool }, kind, edit, getNextContent) {
  return withTransaction(pool, (client) => applyDraftChange(client, kind, edit, getNextContent));
}

/**
 * Discards a draft's edits. With a `version`, that version's content becomes the draft.
 * @param {{ actorId: string, revision: number, version?: number }} edit
 * @throws {AppError} draft_changed, record_not_found
 */
export function resetDraft({ pool }, kind, { version, ...edit }) {
  const { findVersion, getContent } = DRAFT_TYPES[kind];
  return withTransaction(pool, (client) =>
    applyDraftChange(client, kind, edit, async (_content, { publishedContent }) =>
      version ? getContent(requireRecord(await findVersion(client, version))) : publishedContent,
    ),
  );
}

/**
 * Publishes the revision that was reviewed, after which the draft is the new version.
 * @template Result
 * @param {{ actorId: string, revision: number }} edit
 * @param {(client: import('pg').PoolClient, content: object) => Promise<Result>} publishContent
 *   validates the content and inserts the version, under the publishing lock
 * @returns {Promise<Result>}
 * @throws {AppError} draft_changed
 */
export function publishDraft({ pool }, kind, { actorId, revision }, publishContent) {
  return withTransaction(pool, async (client) => {
    const { content, publishedVersion } = await lockDraft(client, kind, revision);
    const result = await publishContent(client, content);
    await updateDraft(client, kind, { content: null, actorId });
    await setOfficeBaseVersion(client, kind, publishedVersion);
    return result;
  });
}
