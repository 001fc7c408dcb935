import { screen } from '@testing-library/react-native';

import { colorsByScheme } from '@themes/colors';

import { createFakeSystem } from '../../dev/fakes/adapters';
import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { press, pressInDrawer, renderApp } from '../support/renderApp';

const createSpanishPhone = () => ({ system: createFakeSystem({ languageCode: 'es' }) });

async function openSettings() {
  await renderApp();
  await pressInDrawer('Settings');
}

test("starts in the phone's language", async () => {
  await renderApp({ adapters: createSpanishPhone() });

  expect(screen.getByText('No hay sitios asignados')).toBeOnTheScreen();
});

test("starts in English when the phone's language is not translated", async () => {
  await renderApp({ adapters: { system: createFakeSystem({ languageCode: 'fr' }) } });

  expect(screen.getByText('No sites assigned')).toBeOnTheScreen();
});

test("translates a server's error by its code", async () => {
  const bundles = [buildBundle(SAMPLE_INSTALLS.small)];
  const getGuide = () => Promise.reject(createClientError(404, 'guide_not_found', 'No guide yet.'));
  await renderApp({
    bundles,
    isDownloaded: false,
    adapters: createSpanishPhone(),
    apiOverrides: { getGuide },
  });

  await press('Descargar Northgate Pharmacy');

  expect(screen.getAllByText(/La guía de instalación aún no se ha publicado/)).not.toEqual([]);
});

test('switches the language', async () => {
  await openSettings();

  await press('Español', 'radio');

  expect(screen.getByRole('heading', { name: 'Idioma' })).toBeOnTheScreen();
});

test('switches to the dark theme', async () => {
  await openSettings();

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({
    color: colorsByScheme.dark.textMuted,
  });
});

test('shows the version', async () => {
  await openSettings();

  expect(screen.getByText('Lineset 1.0.0')).toBeOnTheScreen();
});
