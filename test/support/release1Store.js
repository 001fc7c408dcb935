import fixture from '../fixtures/store-version-1.json';

// The fixture is what release 1.0 leaves on a phone. Never edit it: every release must open it.

export const [OPEN_INSTALL_ID, SUBMITTED_INSTALL_ID] = fixture.installIds;
export const CAPTURED_AT_MS = Date.parse(fixture.capturedAt);

const storedRows = Object.values(fixture.entries);
const storedFiles = Object.entries(fixture.files);

export const TECHNICIAN = storedRows.find(({ technician }) => technician).technician;
export const BUNDLES = storedFiles.map(([, { json }]) => json).filter((json) => json?.install);
export const PLANNED_DEVICE_ID = BUNDLES.find(({ install }) => install.id === OPEN_INSTALL_ID)
  .devices[0].id;
export const ADDED_DEVICE_ID = storedRows.find(({ kind }) => kind === 'device').deviceId;

/** Returns the entry, as release 1 stored it, of a queued "Can't install this device" request. */
export function createRemovalRequestEntry(deviceId, text) {
  const [key, question] = Object.entries(fixture.entries).find(([entryKey]) =>
    /\/records\/.*\/question:/.test(entryKey),
  );
  const id = crypto.randomUUID();
  const createdAt = new Date(Date.parse(question.createdAt) + 1).toISOString();
  const record = {
    ...question,
    id: `question:${id}`,
    itemId: crypto.randomUUID(),
    payload: { id, deviceId, stepId: null, kind: 'cannot_install', text, createdAt },
    createdAt,
  };
  return { [key.replace(question.id, record.id)]: record };
}

/** Returns the fixture's key-value `entries` and file `contents`, as the fake adapters hold them. */
export function createRelease1Storage(replacedEntries = {}) {
  const entries = Object.entries({ ...fixture.entries, ...replacedEntries });
  return {
    entries: new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])),
    contents: new Map(
      storedFiles.map(([path, { json, base64 }]) => [
        path,
        json ? Buffer.from(JSON.stringify(json)) : Buffer.from(base64, 'base64'),
      ]),
    ),
  };
}
