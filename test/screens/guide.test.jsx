import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setPreference } from '@store/thunks';

import { createClientError } from '../../dev/fakes/api';
import { buildBundle } from '../../dev/fakes/bundles';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs';
import { GUIDE } from '../support/guide';
import { press, renderApp, setOnline, typeText } from '../support/renderApp';

function renderGuide(name, params, options) {
  const bundles = [buildBundle(SAMPLE_INSTALLS.small)];
  return renderApp({ guide: GUIDE, bundles, routes: [{ name, params }], ...options });
}

const renderContents = (options) => renderGuide('Guide', undefined, options);
const renderSection = (sectionId, passageIndex) =>
  renderGuide('GuideSection', { sectionId, passageIndex });
const renderBody = (body) =>
  renderGuide(
    'GuideSection',
    { sectionId: GUIDE.sections[0].id },
    { guide: { ...GUIDE, sections: [{ ...GUIDE.sections[0], body }] } },
  );
const getHeading = (name) => screen.getByRole('heading', { name });

describe('contents and search', () => {
  test('lists the sections by chapter', async () => {
    await renderContents();

    expect(getHeading('Troubleshooting')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Error codes' })).toBeOnTheScreen();
  });

  test('searches offline from the first letters of a word', async () => {
    await setOnline(await renderContents(), false);

    await typeText('Search the guide', 'interr');

    expect(getHeading('1 section')).toBeOnTheScreen();
    expect(screen.getByText(/Supply interrupted/)).toBeOnTheScreen();
  });

  test('a result opens its section at the matching table row', async () => {
    await renderContents();
    await typeText('Search the guide', 'error 7');

    await press(/Error codes/);

    expect(screen.getByTestId('cited-passage')).toHaveTextContent('E07- probe shorted');
  });

  test('says when nothing matches', async () => {
    await renderContents();

    await typeText('Search the guide', 'xylophone');

    expect(getHeading('Nothing found')).toBeOnTheScreen();
  });

  test('clearing the search shows the contents again', async () => {
    await renderContents();
    await typeText('Search the guide', 'xylophone');

    await press('Clear search');

    expect(getHeading('Thermostats')).toBeOnTheScreen();
  });
});

describe('before the guide is downloaded', () => {
  test('Download shows the contents', async () => {
    await renderContents({ isDownloaded: false });

    await press('Download guide');

    expect(await screen.findByRole('button', { name: 'Error codes' })).toBeOnTheScreen();
  });

  test('Download is disabled offline', async () => {
    await setOnline(await renderContents({ isDownloaded: false }), false);

    expect(screen.getByRole('button', { name: 'Download guide' })).toBeDisabled();
  });

  test('a failed download offers Retry', async () => {
    const getGuide = () =>
      Promise.reject(createClientError(404, 'guide_not_found', 'No guide yet.'));
    await renderContents({ isDownloaded: false, apiOverrides: { getGuide } });

    await press('Download guide');

    expect(getHeading("The guide didn't download")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });
});

describe('a section', () => {
  test('follows a link to another section', async () => {
    await renderSection('thermostat-terminals');

    await press('the fault list', 'link');

    expect(getHeading('Error codes')).toBeOnTheScreen();
  });

  test('opens a web link, which says that it needs signal', async () => {
    const { adapters } = await renderSection('thermostat-terminals');

    await press('our site (needs signal)', 'link');

    expect(adapters.system.openedTargets).toEqual(['https://corvane.example']);
  });

  test('shows a link to another app as plain text', async () => {
    await renderBody('[Pay](bank://transfer)');

    expect(screen.getByText('Pay')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('keeps a line break inside bold text', async () => {
    await renderBody('**Step one\\\nStep two**');

    expect(screen.getByText('Step one\nStep two')).toBeOnTheScreen();
  });

  test('leaves the empty cells of a stacked table out', async () => {
    await renderBody(`|${'Unused|'.repeat(9)}Fuse|\n|${'-|'.repeat(10)}\n|${' |'.repeat(9)}3 A|`);

    expect(screen.getByText('Fuse')).toBeOnTheScreen();
    expect(screen.queryByText('Unused')).toBeNull();
  });

  test('loads no image from outside the cache', async () => {
    await renderSection('error-codes');

    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
  });

  test('enlarges an image', async () => {
    await renderSection('thermostat-terminals');

    await press('Enlarge image: Usual wiring');

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('keeps an image enlarged when the theme changes', async () => {
    const { store } = await renderSection('thermostat-terminals');
    await press('Enlarge image: Usual wiring');

    await act(() => store.dispatch(setPreference({ name: 'theme', value: 'dark' })));

    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  test('continues to the next section', async () => {
    await renderSection('thermostat-terminals');

    await press(/Next section/);

    expect(getHeading('Error codes')).toBeOnTheScreen();
  });

  test('says when the downloaded version lacks the section', async () => {
    await renderSection('removed-section');

    expect(getHeading('Section not found')).toBeOnTheScreen();
  });
});
