// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { parseApiUrl } from '@adapters/apiUrl';
import { registerBackgroundTask } from '@adapters/backgroundTask';
import { createPhoneAdapters } from '@adapters/index';
import { createApi } from '@services/api/index';
import { createSocket } from '@services/api/socket';
import { createStore } from '@store/index';
import { flushOutbox, launchApp } from '@store/thunks';

import App from './App';

SplashScreen.preventAutoHideAsync();

const baseUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const adapters = createPhoneAdapters();
const { secureStorage, transfer, clock } = adapters;
const api = createApi({ baseUrl, secureStorage, transfer, clock });
const socket = createSocket({ baseUrl, api });
const store = createStore({ api, socket, ...adapters });

store.dispatch(launchApp());

registerBackgroundTask(async () => {
  await store.dispatch(launchApp());
  await store.dispatch(flushOutbox());
});

const Root = () => <App store={store} adapters={adapters} onReady={SplashScreen.hide} />;

registerRootComponent(Root);
