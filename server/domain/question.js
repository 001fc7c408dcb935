import { LIMITS } from './limits.js';

/** @returns {{ code: 'question_empty' } | { code: 'question_too_long', maxLength: number } | null} */
export function findQuestionError(text) {
  if (text.trim() === '') return { code: 'question_empty' };
  if (text.length > LIMITS.questionLength) {
    return { code: 'question_too_long', maxLength: LIMITS.questionLength };
  }
  return null;
}
