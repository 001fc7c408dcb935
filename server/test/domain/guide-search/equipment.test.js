import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  answerQuestion,
  buildGuideIndex,
  listClosestPassages,
} from '../../../domain/guide-search/index.js';

// The chapters are tasks, and most titles name no equipment, so only the steps identify it.
const SECTIONS = [
  ['wall-wiring', 'Wiring', 'Wall plate', '**C** is the common.\n\nW goes on W1. Heat runs on W1.'],
  ['pump-wiring', 'Wiring', 'Reverse cycle', 'Y1 runs the compressor. Leave W1 empty.'],
  ['panel-wiring', 'Wiring', 'Panel', '**COM** is the transformer common.'],
  ['puck', 'Puck', 'Placing the puck', 'Mount it 1.5 m above the floor.'],
  ['puck-battery', 'Puck', 'Battery', 'The battery lasts five years.'],
  ['hub', 'Hub', 'Placing the hub', 'Mount it 2 m above the floor.'],
  [
    'codes',
    'Help',
    'Error codes',
    `A thermostat shows these codes.

| Code | Meaning |
| --- | --- |
| E01 | Supply voltage low |

A controller shows these codes.

| Code | Meaning |
| --- | --- |
| E11 | Bus polarity reversed |`,
  ],
  [
    'safety',
    'Help',
    'Safety',
    'Wear gloves on a ladder.\n\nThe controller takes 24 V. Never apply 240 V.',
  ],
].map(([id, chapter, title, body]) => ({ id, chapter, title, body }));

const toTerminals = (ids) => ids.map((id) => ({ id }));

const STEPS = [
  { id: 'wall-wiring', equipmentType: 'thermostat', terminals: toTerminals(['C', 'W1']) },
  { id: 'pump-wiring', equipmentType: 'thermostat', terminals: toTerminals(['C', 'Y1']) },
  { id: 'panel-wiring', equipmentType: 'controller', terminals: toTerminals(['COM']) },
  { id: 'puck', equipmentType: 'temp_sensor' },
  { id: 'hub', equipmentType: 'gateway' },
].map((step) => ({ ...step, guideSectionId: step.id }));

function askOnStep(stepId, text, sections = SECTIONS) {
  return answerQuestion(buildGuideIndex(sections), { text, stepId, steps: STEPS });
}

function markSection(sectionId, marks) {
  return SECTIONS.map((section) => (section.id === sectionId ? { ...section, ...marks } : section));
}

test("infers a section's equipment from the step that links to it", () => {
  assert.deepEqual(askOnStep('panel-wiring', 'where does the common go').citations, [
    'panel-wiring',
  ]);
});

test("infers an unlinked section's equipment from its chapter", () => {
  assert.equal(askOnStep('hub', 'how long does the battery last').answer, null);
});

test('returns the equipment that an answer is about', () => {
  const { equipmentTypes } = askOnStep('puck', 'how long does the battery last');

  assert.deepEqual(equipmentTypes, ['temp_sensor']);
});

test('returns no equipment for a general answer', () => {
  const { citations, equipmentTypes } = askOnStep('puck', 'gloves on a ladder');

  assert.deepEqual({ citations, equipmentTypes }, { citations: ['safety'], equipmentTypes: [] });
});

test('answers about other equipment when the question names it', () => {
  assert.match(
    askOnStep('hub', 'how long does the sensor battery last').answer ?? '',
    /five years/,
  );
});

test("prefers a section's mark to the inferred equipment", () => {
  const sections = markSection('puck-battery', { equipmentTypes: ['gateway'] });

  assert.match(askOnStep('hub', 'how long does the battery last', sections).answer, /five years/);
});

test("applies a chapter's mark to its other sections", () => {
  const sections = markSection('codes', { chapterEquipmentTypes: ['gateway'] });

  assert.equal(askOnStep('puck', 'gloves on a ladder', sections).answer, null);
});

test("quotes the step's equipment's table in a section that covers several", () => {
  assert.match(askOnStep('panel-wiring', 'polarity reversed').answer, /E11/);
});

test("does not quote another equipment's table in a section that covers several", () => {
  assert.equal(askOnStep('wall-wiring', 'polarity reversed').answer, null);
});

test('does not quote a sentence about other equipment from a general section', () => {
  assert.equal(askOnStep('hub', 'can I apply 240 V').answer, null);
});

test("prefers the step's section to a sibling that wires a terminal differently", () => {
  assert.match(askOnStep('pump-wiring', 'where does the W wire go').answer, /Leave W1 empty/);
});

test('does not quote a sibling about a terminal that the step lacks', () => {
  assert.equal(askOnStep('pump-wiring', 'which terminal runs the heat').answer, null);
});

test("takes the equipment from the step's section when no steps are given", () => {
  const sections = markSection('puck', { chapterEquipmentTypes: ['temp_sensor'] }).map((section) =>
    section.id === 'hub' ? { ...section, equipmentTypes: ['gateway'] } : section,
  );

  const { answer } = answerQuestion(buildGuideIndex(sections), {
    text: 'how long does the battery last',
    stepSectionId: 'hub',
  });

  assert.equal(answer, null);
});

test('suggests no section about other equipment', () => {
  assert.deepEqual(askOnStep('puck', 'mount on a suspended gantry').suggestions, ['puck']);
});

test("lists no passage from another equipment's table in a section that covers several", () => {
  const hasPassage = (stepId) =>
    listClosestPassages(buildGuideIndex(SECTIONS), {
      text: 'polarity reversed',
      stepId,
      steps: STEPS,
    }).some(({ text }) => text.includes('E11'));

  assert.deepEqual(['panel-wiring', 'wall-wiring'].map(hasPassage), [true, false]);
});
