// First, because the socket library keeps the WebSocket constructor that it finds when it loads.
import './preview/airplaneMode';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createApi } from '@services/api/index';
import { createSocket } from '@services/api/socket';
import { createStore } from '@store/index';
import { launchApp } from '@store/thunks';

import App from '../App';
import { runTimersEarly } from './adapters/clock';
import { createBrowserAdapters } from './adapters/index';
import { mountControlPanel } from './preview/ControlPanel';
import { previewCommands } from './preview/controls';

function startPreview() {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  const adapters = createBrowserAdapters();
  const { secureStorage, transfer, clock } = adapters;
  const api = createApi({ baseUrl, secureStorage, transfer, clock });
  const socket = createSocket({ baseUrl, api });
  const store = createStore({ api, socket, ...adapters });

  store.dispatch(launchApp());

  const removeSplash = () => document.getElementById('splash')?.remove();
  const Root = () => <App store={store} adapters={adapters} onReady={removeSplash} />;
  registerRootComponent(Root);

  window.linesetPreview = { ...previewCommands, runTimersEarly };
  mountControlPanel({
    backOfficeUrl: `${baseUrl}/office`,
    platformUrl: process.env.EXPO_PUBLIC_STAND_IN_PLATFORM_URL,
  });
}

if (location.pathname === '/auth.html') maybeCompleteAuthSession();
else startPreview();
