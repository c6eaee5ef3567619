import { screen } from 'expo-router/testing-library';

import { createPairedContext } from '../../../test/create-test-context';
import { renderApp } from '../../../test/render-app';

test('Home names the relay mode', async () => {
  const context = await createPairedContext({ mode: 'relay' });

  await renderApp(context);

  expect(screen.getByText('Alerts reach your band through its official app.')).toBeOnTheScreen();
});
