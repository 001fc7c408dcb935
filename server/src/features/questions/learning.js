import {
  addExampleQuestion,
  findPassageIndex,
  splitPassages,
} from '../../../domain/guide-search/index.js';
import { AppError } from '../../infrastructure/errors.js';
import { applyDraftChange } from '../drafts/service.js';

// What the team teaches goes into the guide's draft and is never published from here, because a
// question can contain a customer's details.

const CHOICE_TASK = {
  moduleUrl: new URL('passage-choice-task.js', import.meta.url),
  exportName: 'getPassageChoices',
};

/**
 * @typedef {object} Lesson
 * @property {string} sectionId
 * @property {string} question The example question.
 * @property {string} [excerpt] Identifies the section's passage that answers it.
 * @property {string} [newText] The text of a passage to append, when there is no `excerpt`.
 */

/** Returns plain text as one Markdown paragraph that reads the same. */
function toMarkdownParagraph(text) {
  return text
    .replace(/\s+/g, ' ')
    .replace(/[\\`*_[\]<>|~&]|^[#+=-]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');
}

/** @returns {{ section: object, passageIndex: number }} the index is -1 when the passage is gone */
function findOrAppendPassage(section, { excerpt, newText }) {
  if (excerpt) {
    return { section, passageIndex: findPassageIndex(splitPassages(section.body), excerpt) };
  }
  const body = `${section.body}\n\n${toMarkdownParagraph(newText)}`;
  return { section: { ...section, body }, passageIndex: splitPassages(body).length - 1 };
}

/** Lists the passages that a reply can point to, by section. */
export function listPassageChoices({ workerPool }, sections) {
  return workerPool.run(CHOICE_TASK, sections);
}

/**
 * Adds a lesson to the guide's draft, in the caller's transaction.
 * @param {Lesson} lesson
 * @returns {Promise<import('../../../domain/conversation.js').Quote>} the passage that it taught
 * @throws {AppError} passage_not_found
 */
export async function addLessonToDraft(client, actorId, lesson) {
  let quote;
  await applyDraftChange(client, 'guide', { actorId }, (content) => {
    const stored = content.sections.find(({ id }) => id === lesson.sectionId);
    const { section, passageIndex = -1 } = stored ? findOrAppendPassage(stored, lesson) : {};
    if (passageIndex === -1) throw new AppError('passage_not_found');

    const { text } = splitPassages(section.body)[passageIndex];
    quote = { sectionId: section.id, title: section.title, text };
    const taughtSection = addExampleQuestion(section, passageIndex, lesson.question);
    const sections = content.sections.map((other) => (other === stored ? taughtSection : other));
    return { ...content, sections };
  });
  return quote;
}
