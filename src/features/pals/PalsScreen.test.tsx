import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { createPalsPhone } from '../../../test/support/fakePals';
import { createError } from '../../../test/support/fakeTripRoutes';

test('a hidden traveller sees the preview, and the list is not requested', async () => {
  const { phone, server } = await createPalsPhone();
  await phone.services.session.updateProfile({ isVisibleToPals: false });
  await renderApp(phone, '/pals');
  expect(await screen.findByText('Maya')).toBeOnTheScreen();

  await runInApp(() => fireEvent.press(screen.getByRole('switch', { name: 'Hide my name' })));

  expect(screen.getByText('Traveller')).toBeOnTheScreen();
  expect(server.requests.map(({ path }) => path)).not.toContain('/presence');
});

test.each([
  ['present', 'Nobody out right now'],
  ['absent', 'Waiting for your position'],
  ['suspended', 'Pals is suspended'],
] as const)('an empty list for a traveller who is %s says "%s"', async (state, title) => {
  const { phone, data } = await createPalsPhone();
  data.list = { state, pals: [] };
  await renderApp(phone, '/pals');
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the list goes at End day, even offline', async () => {
  const { phone } = await createPalsPhone();
  await renderApp(phone, '/pals');
  await screen.findByText('Jonas');

  await runInApp(() => phone.setOnline(false));
  await runInApp(phone.endDay);

  expect(screen.getByText('Start a day to see pals')).toBeOnTheScreen();
});

test('a refused request keeps its message and says why', async () => {
  const { phone, server } = await createPalsPhone();
  server.routes['POST /meet'] = () => {
    throw createError(404, 'not_found');
  };
  await renderApp(phone, '/pals');
  await screen.findByText('Jonas');

  await pressButton('Ask to meet Jonas');
  await typeText('Message', 'Lunch?');
  await pressButton('Send request');

  expect(screen.getByText('They’re no longer out.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Lunch?');
});

test('a report needs a reason, and blocks the pal by default', async () => {
  const { phone, data } = await createPalsPhone();
  await renderApp(phone, '/pals');
  await screen.findByText('Jonas');
  await pressButton('Block or report Jonas');
  await pressButton('Report Jonas');
  await pressButton('Send report');
  expect(screen.getByText('Choose a reason')).toBeOnTheScreen();

  await runInApp(() => fireEvent.press(screen.getByRole('radio', { name: 'Made me feel unsafe' })));
  await pressButton('Send report');

  expect(data.reports).toMatchObject([{ reason: 'unsafe', subject: { type: 'pal', id: 'pal-1' } }]);
  expect(data.blocks).toHaveLength(1);
  expect(screen.queryByText('Jonas')).toBeNull();
});

test('accepting shares nothing until the traveller has read what it reveals', async () => {
  const { phone, data } = await createPalsPhone();
  const request = data.addRequest();
  await renderApp(phone, '/pals/inbox');

  await pressButton('Accept');
  expect(screen.getByText(/exact position for 24 hours/)).toBeOnTheScreen();
  expect(request.state).toBe('pending');
  await pressButton('Share and meet');

  expect(screen).toHavePathname('/meet/request-1');
});

test('hiding offline says that the change has not been sent', async () => {
  const { phone } = await createPalsPhone();
  await renderApp(phone, '/settings');
  await runInApp(() => phone.setOnline(false));

  await runInApp(() => fireEvent.press(screen.getByRole('switch', { name: 'Visible to pals' })));

  expect(screen.getByText('Your change is waiting for signal')).toBeOnTheScreen();
});

test('a list that cannot be refreshed shows its age', async () => {
  const { phone } = await createPalsPhone();
  await renderApp(phone, '/pals');
  await screen.findByText('Day 2 · Seen 3 min ago');

  await runInApp(() => phone.setOnline(false));
  await runInApp(() => phone.clock.advance(120_000));

  expect(screen.getByText('Day 2 · Seen 5 min ago')).toBeOnTheScreen();
});
