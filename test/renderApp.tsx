import { AppProviders } from '@features/shell/AppProviders';
import { createQueryClient } from '@features/shell/queryClient';
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { flushPromises } from './support/fakeClock';
import type { TestPhone } from './support/testPhone';

const ROUTES_DIRECTORY = './app';

// Compiling the screens on a cold cache would otherwise count towards the first test's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
routeContext.keys().forEach((key) => routeContext(key));

/** Runs `action` and waits until the stores and the screen have settled. */
export function runInApp(action: () => unknown) {
  return act(async () => {
    await action();
    await flushPromises();
  });
}

/** Renders the app's real routes at `path`, on the adapters and services of `phone`. */
export async function renderApp({ adapters, services }: TestPhone, path: string) {
  const queryClient = createQueryClient(services.session);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} services={services} queryClient={queryClient}>
        {children}
      </AppProviders>
    ),
  });
  await act(flushPromises);
}

/** Presses the topmost button with that name. */
export function pressButton(name: string | RegExp) {
  return runInApp(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!));
}

export function toggleSwitch(name: string) {
  return runInApp(() => fireEvent.press(screen.getByRole('switch', { name })));
}

export function typeText(label: string, text: string) {
  return runInApp(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
