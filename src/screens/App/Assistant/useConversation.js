import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { answerQuestion } from '@domain/guide-search/index';
import { useAction } from '@hooks/useAction';
import { getGuideIndex } from '@screens/App/Guide/guideIndex';
import { selectGuide, selectIsOnline } from '@store/selectors';
import { askAssistant, escalateQuestion } from '@store/thunks';

/**
 * @typedef {object} Exchange One question and its result.
 * @property {string} questionId Shared by the ask, its retries and its escalation.
 * @property {string} text
 * @property {'waiting' | 'server' | 'offline' | 'failed'} source When offline or failed, the answer
 *   comes from the downloaded guide.
 * @property {string | null} [answer]
 * @property {{ sectionId: string, passageIndex: number }[]} [passages]
 * @property {Error} [error] Why the server did not answer.
 */

/** Stores the questions asked on one step. `target` is `{ installId, deviceId, stepId }`. */
export function useConversation(target, stepSectionId) {
  const dispatch = useDispatch();
  const store = useStore();
  const runAction = useAction();
  const { createId } = useAdapters();
  const [exchanges, setExchanges] = useState([]);

  const answerOnPhone = (text) => {
    const guide = selectGuide(store.getState());
    return guide ? answerQuestion(getGuideIndex(guide), { text, stepSectionId }) : { answer: null };
  };

  const requestAnswer = async ({ questionId, text }) => {
    if (!selectIsOnline(store.getState())) return { source: 'offline', ...answerOnPhone(text) };
    try {
      const { answer, passages } = await dispatch(askAssistant({ ...target, questionId, text }));
      return { source: 'server', answer, passages };
    } catch (error) {
      const source = error.code === 'offline' ? 'offline' : 'failed';
      return { source, error, ...answerOnPhone(text) };
    }
  };

  const sendQuestion = async ({ questionId, text }) => {
    setExchanges((current) => [
      ...current.filter((exchange) => exchange.questionId !== questionId),
      { questionId, text, source: 'waiting' },
    ]);
    const result = await requestAnswer({ questionId, text });
    setExchanges((current) =>
      current.map((exchange) =>
        exchange.questionId === questionId ? { ...exchange, ...result } : exchange,
      ),
    );
  };

  return {
    exchanges,
    askQuestion: (text) => sendQuestion({ questionId: createId(), text }),
    retryExchange: sendQuestion,
    escalateExchange: ({ questionId, text }) =>
      runAction(escalateQuestion({ ...target, questionId, kind: 'question', text })),
  };
}
