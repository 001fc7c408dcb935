import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from '@adapters/connectivity';

const REACHABLE = { isConnected: true, isInternetReachable: true };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const PROBING = { isConnected: true, isInternetReachable: null };
const DISCONNECTED = { isConnected: false, isInternetReachable: null };

function setUpConnectivity() {
  const connectivity = createConnectivity({ baseUrl: 'https://lineset.example' });
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  const reports = [];
  const unsubscribe = connectivity.subscribe((isOnline) => reports.push(isOnline));
  return { connectivity, emitState, reports, unsubscribe };
}

test('probes the server in place of a third-party host', () => {
  setUpConnectivity();

  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://lineset.example/health',
    useNativeReachability: false,
  });
});

test("does not accept a captive portal's 200 as the server", async () => {
  setUpConnectivity();

  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;

  expect(await reachabilityTest({ status: 200 })).toBe(false);
});

test('reports each change once', () => {
  const { emitState, reports } = setUpConnectivity();

  [REACHABLE, DISCONNECTED, DISCONNECTED, REACHABLE].forEach(emitState);

  expect(reports).toEqual([false, true]);
});

test('stays offline while a new probe is in flight', () => {
  const { emitState, reports } = setUpConnectivity();

  [UNREACHABLE, PROBING, UNREACHABLE].forEach(emitState);

  expect(reports).toEqual([false]);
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
