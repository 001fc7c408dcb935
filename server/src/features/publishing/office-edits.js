import { EQUIPMENT_TYPES } from '../../../domain/equipment.js';
import { getStepsOfType } from '../../../domain/steps.js';
import { listUndoneChanges } from '../drafts/changes.js';
import { findOfficeBaseVersion } from '../drafts/queries.js';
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
        ...stepSchema.parse(step),
        order: null,
      })),
    describeItem: ({ id, label }) => `Step "${id}" (${label})`,
  },
};

/** Rejects an import. Its message lists each edit that it would undo, and both ways forward. */
export class OfficeEditsError extends Error {
  constructor(editDescriptions, version) {
    const lines = [
      'Nothing was published, because this import would undo what was done in the back office:',
      ...editDescriptions.map((description) => `  ${description}`),
      `To keep that work, download version ${version} under Guide and surveys, and copy it into your source.`,
      `To replace it, add --replace-office-edits. Version ${version} stays there, and "Use as draft" restores it.`,
    ];
    super(lines.join('\n'));
    this.name = 'OfficeEditsError';
  }
}

/**
 * Checks that imported content has every edit that the office has published since the last import.
 * Call it under the publishing lock.
 * @param {import('../drafts/service.js').DraftKind} kind
 * @param {{ sections: object[] } | { steps: object[] }} content
 * @throws {OfficeEditsError}
 */
export async function assertOfficeEditsKept(client, kind, content) {
  const baseVersion = await findOfficeBaseVersion(client, kind);
  if (baseVersion === null) return;

  const { findLatest, findVersion, listItems, describeItem } = CONTENT_TYPES[kind];
  const base = await findVersion(client, baseVersion);
  const latest = await findLatest(client);
  const baseItems = base ? listItems(base) : [];
  const descriptions = listUndoneChanges(baseItems, listItems(latest), listItems(content)).map(
    ({ type, before, after }) => `${describeItem(after ?? before)} was ${type}`,
  );
  if (descriptions.length > 0) throw new OfficeEditsError(descriptions, latest.version);
}
