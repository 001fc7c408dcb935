import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';

// These libraries have no mock of their own in the Jest presets.
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-image-manipulator', () => ({ SaveFormat: {} }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

beforeAll(() => {
  // The store's connectivity timer runs for as long as the app does.
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://lineset.example';
  require('../index');
});

test('the production entry hides the splash and shows sign-in on first launch', async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('the background task succeeds while nobody is signed in', async () => {
  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe('success');
});
