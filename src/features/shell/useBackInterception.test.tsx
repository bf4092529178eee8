import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { renderApp, runInApp, typeText } from '../../../test/renderApp';
import { createSignedInPhone } from '../../../test/support/testPhone';

/** Renders an edited New trip form on Android. Resolves to a function that presses Back. */
async function renderEditedForm() {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  await renderApp(await createSignedInPhone(), '/trips/new');
  jest.replaceProperty(Platform, 'OS', 'android');
  await typeText('Trip name', 'Camino');
  return () => runInApp(() => [...handlers].reverse().some((handler) => handler()));
}

afterEach(() => jest.restoreAllMocks());

test('Back on an edited form asks before discarding', async () => {
  const pressBack = await renderEditedForm();

  await pressBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Back on a screen above an edited form closes that screen', async () => {
  const pressBack = await renderEditedForm();
  await runInApp(() => router.navigate('/pro'));

  await pressBack();

  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen).toHavePathname('/trips/new');
});
