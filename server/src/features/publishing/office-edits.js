import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { listChanges, listUndoneChanges } from '../drafts/changes.js';
import {
  findDraftRow,
  findOfficeBaseVersion,
  getCarriedQuestions,
  setCarriedQuestions,
} from '../drafts/queries.js';
import { formatQuestions, listDroppedExamples } from '../guide/editor-fields.js';
import { findGuide, findLatestGuide } from '../guide/queries.js';
import { findLatestTemplate, findTemplate } from '../templates/queries.js';
import { stepSchema } from './schemas.js';

/** `listItems` leaves out what differs between equal contents, such as a step's `order` number. */
const CONTENT_TYPES = {
  guide: {
    findLatest: findLatestGuide,
    findVersion: findGuide,
    listItems: ({ sections }) => sections.map(({ version, ...section }) => section),
    describeItem: ({ id, title }) => `Section "${id}" (${title})`,
  },
  surveys: {
    findLatest: findLatestTemplate,
    findVersion: findTemplate,
    listItems: ({ steps }) =>
      EQUIPMENT_TYPES.flatMap((type) => getStepsOfType(steps, type)).map((step) => ({
        ...(stepSchema.safeParse(step).data ?? step),
        order: null,
      })),
    describeItem: ({ id, label }) => `Step "${id}" (${label})`,
  },
};

/** Rejects an import. Its message lists the office's edits, and the ways forward. */
export class OfficeEditsError extends Error {
  constructor({ reason, editDescriptions, remedies }) {
    const edits = editDescriptions.map((description) => `  ${description}`);
    super([`Nothing was published, because ${reason}:`, ...edits, ...remedies].join('\n'));
    this.name = 'OfficeEditsError';
  }
}

function describeChanges(kind, changes) {
  const { describeItem } = CONTENT_TYPES[kind];
  return changes.map(({ type, before, after }) => `${describeItem(after ?? before)} was ${type}`);
}

function listItems(kind, content) {
  return content ? CONTENT_TYPES[kind].listItems(content) : [];
}

async function assertPublishedEditsKept(client, kind, importedItems) {
  const baseVersion = await findOfficeBaseVersion(client, kind);
  if (baseVersion === null) return;

  const { findLatest, findVersion } = CONTENT_TYPES[kind];
  const baseItems = listItems(kind, await findVersion(client, baseVersion));
  const latest = await findLatest(client);
  const changes = listUndoneChanges(baseItems, listItems(kind, latest), importedItems);
  if (changes.length === 0) return;
  throw new OfficeEditsError({
    reason: 'this import would undo what was published in the back office',
    editDescriptions: describeChanges(kind, changes),
    remedies: [
      `To keep that work, download version ${latest.version} under Guide and surveys, and copy it into your source.`,
      `To replace it, add --replace-office-edits. Version ${latest.version} stays there, and "Use as draft" restores it.`,
    ],
  });
}

/** An import carries the office's example questions over, so they outlive its base version. */
async function assertCarriedQuestionsKept(client, sections) {
  const carriedQuestions = new Set(await getCarriedQuestions(client));
  if (carriedQuestions.size === 0) return;

  const latest = await findLatestGuide(client);
  const editDescriptions = listDroppedExamples(sections, latest.sections).flatMap(
    ({ title, questions }) => {
      const droppedQuestions = questions.filter((question) => carriedQuestions.has(question));
      return droppedQuestions.length > 0 ? `${title}: ${formatQuestions(droppedQuestions)}` : [];
    },
  );
  if (editDescriptions.length === 0) return;
  throw new OfficeEditsError({
    reason: 'this import would drop example questions that were added in the back office',
    editDescriptions,
    remedies: [
      'To keep them, upload this edition under Guide and surveys, and give them a passage in the editor.',
      `To drop them, add --replace-office-edits. They stay in version ${latest.version}.`,
    ],
  });
}

/** A draft is a whole copy, so publishing one that predates the import would undo the import. */
async function assertDraftKeepsImport(client, kind, importedItems) {
  const { content } = await findDraftRow(client, kind);
  if (!content) return;

  const latestItems = listItems(kind, await CONTENT_TYPES[kind].findLatest(client));
  const draftItems = listItems(kind, content);
  if (listUndoneChanges(latestItems, importedItems, draftItems).length === 0) return;
  throw new OfficeEditsError({
    reason: 'the back office has an edited draft, whose publication would undo this import',
    editDescriptions: describeChanges(kind, listChanges(latestItems, draftItems)),
    remedies: [
      'Publish or discard the draft under Guide and surveys, and then import again.',
      'To import now and leave the draft as it is, add --replace-office-edits.',
    ],
  });
}

/**
 * Checks that imported content has every edit that the office has published since the last import,
 * and that no draft is left behind by it. Call it under the publishing lock.
 * @param {import('../drafts/service.js').DraftKind} kind
 * @param {{ sections: object[] } | { steps: object[] }} content
 * @throws {OfficeEditsError}
 */
export async function assertOfficeEditsKept(client, kind, content) {
  const importedItems = listItems(kind, content);
  await assertPublishedEditsKept(client, kind, importedItems);
  if (kind === 'guide') await assertCarriedQuestionsKept(client, content.sections);
  await assertDraftKeepsImport(client, kind, importedItems);
}

/** Returns the example questions of `sections` that `otherSections` lacks. */
function listExtraQuestions(sections, otherSections) {
  return listDroppedExamples(otherSections, sections).flatMap(({ questions }) => questions);
}

/**
 * Records which of the office's example questions an import carries over. Call it before
 * `clearOfficeBaseVersion`.
 * @param {{ previousSections: object[], sourceSections: object[], sections: object[] }} guideImport
 *   the latest version's sections, the file's, and the file's with what was carried over
 */
export async function recordCarriedQuestions(
  client,
  { previousSections, sourceSections, sections },
) {
  const baseVersion = await findOfficeBaseVersion(client, 'guide');
  const baseSections =
    baseVersion === null
      ? previousSections
      : listItems('guide', await findGuide(client, baseVersion));
  const officeQuestions = new Set([
    ...(await getCarriedQuestions(client)),
    ...listExtraQuestions(previousSections, baseSections),
  ]);
  const carriedQuestions = listExtraQuestions(sections, sourceSections);
  await setCarriedQuestions(
    client,
    carriedQuestions.filter((question) => officeQuestions.has(question)),
  );
}
