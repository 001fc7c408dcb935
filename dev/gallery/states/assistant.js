import { failWithServerError, waitForever } from '../../fakes/faults';
import { addMessage, buildQuestion } from '../../fakes/questions';
import { escalateQuestion } from '../../thunks';
import { getInstant } from '../sampleData';

const GUIDE_QUESTION = 'What goes on terminal C?';
const OFF_GUIDE_QUESTION = 'Can I park the van in the loading bay?';
const NEAR_QUESTION = 'Which terminal runs a humidifier fan?';

async function openSheet(app) {
  await app.launch();
  await app.showStep('Kitchen', 'thermostat-wiring');
  await app.tap('survey:ask');
}

/** Returns the state that follows asking `text`, once `breakFakes` has changed the fakes. */
const createAskedState = (text, breakFakes) => async (app) => {
  await openSheet(app);
  breakFakes?.(app);
  await app.typeText('assistant:questionLabel', text);
  await app.tap('assistant:send');
};

export const showAnswer = createAskedState(GUIDE_QUESTION);

const goOffline = (app) => app.setOnline(false);

export const ASSISTANT_STATES = {
  'assistant-empty': openSheet,
  'assistant-waiting': createAskedState(GUIDE_QUESTION, ({ api }) => {
    api.askAssistant = waitForever;
  }),
  'assistant-answer': showAnswer,
  'assistant-escalated': createAskedState(OFF_GUIDE_QUESTION),
  'assistant-suggestions': createAskedState(NEAR_QUESTION),
  async 'assistant-withdrawn'(app) {
    await createAskedState(NEAR_QUESTION)(app);
    await app.tap('assistant:withdraw');
  },
  'assistant-offline-answer': createAskedState(GUIDE_QUESTION, goOffline),
  'assistant-offline-no-answer': createAskedState(OFF_GUIDE_QUESTION, goOffline),
  'assistant-server-error': createAskedState(OFF_GUIDE_QUESTION, ({ api }) => {
    api.askAssistant = failWithServerError;
  }),
};

/** Launches with an open question, and a replied one whose reply is unread. */
export async function launchWithQuestions(app) {
  await app.launch();
  const replied = buildQuestion({
    ...app.getTarget('Network closet', 'gateway-uplink'),
    createdAt: getInstant(45),
    text: 'The switch has two free ports. Which one did their IT set up for us?',
  });
  const open = buildQuestion({
    ...app.getTarget('Bar', 'thermostat-id'),
    kind: 'cannot_install',
    text: 'The bar is closed for a private event until Thursday.',
    createdAt: getInstant(90),
  });
  app.api.server.questions.push(replied, open);
  await app.socket.emitChange();
  const reply = 'Port 7. Port 8 is on the payment network, so leave that one empty.';
  addMessage(replied, { text: reply, createdAt: getInstant(8) });
  await app.socket.emitChange();
}

export const QUESTION_STATES = {
  async 'questions-empty'(app) {
    await app.launch();
    await app.showScreen('Questions');
  },
  async 'questions-list'(app) {
    await launchWithQuestions(app);
    await app.showScreen('Questions');
  },
  async 'questions-not-sent'(app) {
    await createAskedState(OFF_GUIDE_QUESTION, goOffline)(app);
    await app.show({ name: 'Questions' });
  },
  async 'questions-waiting-to-send'(app) {
    await launchWithQuestions(app);
    app.setOnline(false);
    const target = app.getTarget('Kitchen', 'thermostat-wiring');
    await app.dispatch(escalateQuestion({ ...target, kind: 'question', text: OFF_GUIDE_QUESTION }));
    await app.show({ name: 'Questions' });
  },
};
