import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureQuestions, measureRemovedFolds } from '../../../eval/metrics.js';
import { SECTIONS } from './sections.js';

test('computes precision over answered questions only', () => {
  const { precision } = measureQuestions(SECTIONS, [
    { text: 'E04', sectionIds: ['error-codes'] },
    { text: 'E07', sectionIds: ['safety'] },
    { text: 'E99', sectionIds: ['error-codes'] },
  ]);

  assert.deepEqual(precision, { count: 1, total: 2 });
});

test('counts a passage as right only when the answer contains a labelled excerpt', () => {
  const { correctPassages } = measureQuestions(SECTIONS, [
    { text: 'E04', sectionIds: ['error-codes'], excerpts: ['E04'] },
    { text: 'E04', sectionIds: ['error-codes'], excerpts: ['E07'] },
    { text: 'E04', sectionIds: ['error-codes'] },
  ]);

  assert.deepEqual(correctPassages, { count: 1, total: 2 });
});

test('counts an answer to an unanswerable question as false', () => {
  const { falseAnswers } = measureQuestions(SECTIONS, [
    { text: 'E04', sectionIds: [] },
    { text: 'E99', sectionIds: [] },
  ]);

  assert.deepEqual(falseAnswers, { count: 1, total: 2 });
});

test('asks a question only when its fold is removed', () => {
  const sections = SECTIONS.map((section, index) => ({ ...section, fold: index % 2 }));

  const ratio = measureRemovedFolds(sections, [{ text: 'E04', sectionIds: ['error-codes'] }]);

  assert.deepEqual(ratio, { count: 0, total: 1 });
});
