import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '@adapters/connectivity';

const REACHABLE = { isConnected: true, isInternetReachable: true };
const UNVALIDATED = { isConnected: true, isInternetReachable: false };
const UNKNOWN = { isConnected: null, isInternetReachable: null };
const DISCONNECTED = { isConnected: false, isInternetReachable: null };

function setUpConnectivity() {
  const connectivity = createConnectivity();
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  const reports = [];
  const unsubscribe = connectivity.subscribe((isOnline) => reports.push(isOnline));
  return { connectivity, emitState, reports, unsubscribe };
}

test("turns off NetInfo's own probe", () => {
  setUpConnectivity();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('reports each change once', () => {
  const { emitState, reports } = setUpConnectivity();

  [REACHABLE, DISCONNECTED, DISCONNECTED, REACHABLE].forEach(emitState);

  expect(reports).toEqual([false, true]);
});

test.each([
  ['that Android could not validate', UNVALIDATED],
  ['whose state is unknown', UNKNOWN],
])('stays online on a network %s', (_, state) => {
  const { emitState, reports } = setUpConnectivity();

  emitState(state);

  expect(reports).toEqual([]);
});

test('checkIsOnline finds a reconnection that NetInfo did not report', async () => {
  const { connectivity, emitState } = setUpConnectivity();
  emitState(DISCONNECTED);
  NetInfo.refresh.mockResolvedValueOnce(REACHABLE);

  expect(await connectivity.checkIsOnline()).toBe(true);
});

test('stops reporting after unsubscribe', () => {
  const { emitState, reports, unsubscribe } = setUpConnectivity();

  unsubscribe();
  emitState(DISCONNECTED);

  expect(reports).toEqual([]);
});
