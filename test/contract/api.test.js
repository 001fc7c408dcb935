import { startBackend } from '../support/backend.js';
import { createClient } from './client.js';
import { defineAnswerTests } from './suites/answers.js';
import { defineCheckInTests } from './suites/checkIns.js';
import { defineDeviceTests } from './suites/devices.js';
import { defineIncidentTests } from './suites/incidents.js';
import { defineInstallTests } from './suites/installs.js';
import { defineMediaTests } from './suites/media.js';
import { defineQuestionTests } from './suites/questions.js';
import { openTarget, TARGETS } from './targets.js';

// Screen tests and the gallery run on the fake API. These tests keep it equal to the real server.

const SUITES = {
  answers: defineAnswerTests,
  'check-ins': defineCheckInTests,
  devices: defineDeviceTests,
  incidents: defineIncidentTests,
  installs: defineInstallTests,
  media: defineMediaTests,
  questions: defineQuestionTests,
};

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

describe.each(Object.entries(TARGETS))('%s', (_targetName, connect) => {
  const openClient = async () => createClient(backend, await openTarget(backend, connect));

  describe.each(Object.entries(SUITES))('%s', (_suiteName, defineTests) => {
    defineTests(openClient);
  });
});
