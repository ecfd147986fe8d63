import { screen } from 'expo-router/testing-library';

import { createFakeApi } from '@/test/fakes/api';

import { enterText, pressControl, renderApp, restartApp } from './renderApp';

describe('Sources', () => {
  const renderSources = (url = '/sources') =>
    renderApp({ url, services: { fetch: createFakeApi().fetch } });

  test('an office opens its site', async () => {
    const services = await renderSources();

    await pressControl(/Sample County GIS/, 'link');

    expect(services.openUrl).toHaveBeenCalledWith('https://example.org/gis');
  });

  test('the city search shows only the matching city, with what is on file', async () => {
    await renderSources('/sources?view=cities');

    await enterText('Search cities', ' st. example ');

    expect(screen.getByText('No height limits on file · Setback')).toBeOnTheScreen();
    expect(screen.queryByText('Sampleton')).toBeNull();
  });

  test('a city names its parcel office, and tells our page from the city’s form', async () => {
    await renderSources('/sources?view=cities');

    expect(
      await screen.findByText(
        'Height limits · Setback · Cornerpost application page\nLot lines: Sample County GIS',
      ),
    ).toBeOnTheScreen();
  });

  test('once loaded, the list works offline after a restart', async () => {
    await renderSources();
    await screen.findByText('Sample County GIS');

    await restartApp({ url: '/sources' });

    expect(await screen.findByText('CC BY 4.0.')).toBeOnTheScreen();
  });

  test('a first load that fails offers Retry', async () => {
    await renderApp({ url: '/sources' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
