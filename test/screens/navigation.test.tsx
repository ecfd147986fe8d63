import { screen } from 'expo-router/testing-library';

import { renderApp } from './renderApp';

test('an unknown route shows the not-found screen', async () => {
  await renderApp({ url: '/no-such-route' });

  expect(screen.getByText('This page isn’t here')).toBeOnTheScreen();
});
