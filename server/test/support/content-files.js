import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { EQUIPMENT_TYPES } from '../../domain/equipment.js';
import { ContentError } from '../../src/features/publishing/index.js';

const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'lineset-content-'));
process.once('exit', () => rmSync(rootDirectory, { recursive: true }));

/** Writes `{ relativePath: content }` to a new directory, and returns its path. */
export async function writeDirectory(contentByPath) {
  const directory = await fs.mkdtemp(path.join(rootDirectory, 'content-'));
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, content);
  }
  return directory;
}

export function createStep(fields) {
  return {
    id: 'extra',
    equipmentType: 'thermostat',
    order: 2,
    kind: 'note',
    prompt: 'Anything else?',
    label: 'Note',
    required: true,
    ...fields,
  };
}

export const SERIAL_STEPS = EQUIPMENT_TYPES.map((equipmentType, index) =>
  createStep({
    id: `serial-${index}`,
    equipmentType,
    order: 1,
    kind: 'identifier',
    isSerial: true,
  }),
);

export async function writeTemplateText(text) {
  return path.join(await writeDirectory({ 'templates.json': text }), 'templates.json');
}

/** Writes `steps` followed by a serial step for each equipment type, and returns the file's path. */
export function writeTemplateFile(steps = []) {
  return writeTemplateText(JSON.stringify({ steps: [...steps, ...SERIAL_STEPS] }, null, 2));
}

/** The body starts on line 6. */
export function createSectionText(id, body = 'Switch off power first.') {
  return `---\nid: ${id}\ntitle: About ${id}\nchapter: Basics\n---\n${body}\n`;
}

export function createSvg(color = 'red') {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 10"><rect width="20" height="10" fill="${color}"/></svg>`;
}

/** Returns the problems of the ContentError that `promise` is expected to reject with. */
export async function captureProblems(promise) {
  const error = await promise.then(
    () => assert.fail('Expected a ContentError'),
    (reason) => reason,
  );
  if (!(error instanceof ContentError)) throw error;
  return error.problems;
}
