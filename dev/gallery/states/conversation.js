import { addMessage, buildQuestion } from '../../fakes/questions';
import { getInstant } from '../sampleData';

const PHOTO_STEP = ['Dining room', 'thermostat-photos'];

/** Opens a conversation in which the team has asked for a photo, and put a ring on it. */
async function openConversation(app, changeQuestion) {
  await app.launch();
  const photoId = await app.addPhoto(...PHOTO_STEP, 'thermostat-wiring');
  const question = buildQuestion({
    ...app.getTarget('Dining room', 'thermostat-wiring'),
    text: 'There are two blue wires. Which one is the common?',
    createdAt: getInstant(30),
  });
  addMessage(question, { text: 'Send me the board at the unit.', createdAt: getInstant(25) });
  addMessage(question, {
    isFromTeam: false,
    authorName: null,
    photoIds: [photoId],
    createdAt: getInstant(22),
  });
  addMessage(question, {
    text: 'This one. Cap the other.',
    photoIds: [photoId],
    rings: [{ mediaId: photoId, x: 0.27, y: 0.42 }],
    createdAt: getInstant(20),
  });
  changeQuestion?.(question);
  app.api.server.questions.push(question);
  await app.socket.emitChange();
  await app.showScreen('Conversation', { questionId: question.id });
}

export const CONVERSATION_STATES = {
  'conversation-ring': (app) => openConversation(app),
  async 'conversation-placing-ring'(app) {
    await openConversation(app);
    await app.tap('questions:photo.open', { number: 1 });
    await app.tap('questions:photo.point');
  },
  async 'conversation-offline'(app) {
    await openConversation(app);
    app.setOnline(false);
    await app.typeText('questions:message', 'Capped it. The screen is still blank.');
    await app.tap('questions:sendMessage');
    await app.tap('questions:photo.open', { number: 1 });
    await app.tap('questions:photo.point');
    await app.tap('questions:photo.usePoint');
  },
  'conversation-closed': (app) =>
    openConversation(app, (question) => {
      const text = 'Strip 8 mm (5/16 in) of insulation and put one wire in each terminal.';
      const quote = { sectionId: 'thermostat-terminals', title: 'Thermostat terminals', text };
      addMessage(question, { quote, isClosing: true, createdAt: getInstant(10) });
    }),
  async 'conversation-lost-reply'(app) {
    await openConversation(app);
    const question = app.api.server.questions.at(-1);
    Object.assign(question, { status: 'open', messages: question.messages.slice(0, -1) });
    await app.socket.emitChange();
  },
  async 'questions-lost-reply'(app) {
    await openConversation(app, (question) => {
      Object.assign(question, { messages: [], reply: null });
      addMessage(question, { isFromTeam: false, isClosing: true, createdAt: getInstant(10) });
    });
    await app.showScreen('Questions');
  },
  async 'conversation-missing'(app) {
    await app.launch();
    await app.showScreen('Conversation', { questionId: 'missing' });
  },
};
