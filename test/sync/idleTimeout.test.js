import { runWithIdleTimeout } from '@services/api/timeout.js';

import { createManualClock } from '../../dev/fakes/clock.js';

const TIMEOUT_MS = 60_000;

function startSilentRequest(clock) {
  const request = { errorCode: null };
  runWithIdleTimeout(() => new Promise(() => {}), { clock, timeoutMs: TIMEOUT_MS }).catch(
    (error) => {
      request.errorCode = error.code;
    },
  );
  return request;
}

test('does not count the time that the app is suspended', async () => {
  const clock = createManualClock();
  const request = startSilentRequest(clock);

  clock.suspend(10 * TIMEOUT_MS);
  await clock.advanceTime(TIMEOUT_MS / 2);

  expect(request.errorCode).toBeNull();
});

test('times out when a request stays idle after the app resumes', async () => {
  const clock = createManualClock();
  const request = startSilentRequest(clock);

  clock.suspend(10 * TIMEOUT_MS);
  await clock.advanceTime(TIMEOUT_MS);

  expect(request.errorCode).toBe('timeout');
});
