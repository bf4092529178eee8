import { pressButton } from './harness/actions';
import { expectAccessiblePage } from './harness/browserPages';
import { expect, test } from './harness/fixtures';
import { loadPublicPage, recordTrek } from './harness/publicTrip';
import { SharedTrip } from './harness/sharedTrip';

async function publishTrek(account) {
  const trip = await recordTrek(account);
  await trip.finish();
  return (await loadPublicPage(account, trip.id)).url;
}

test('a stranger reads the story, follows it on the map and opens a photo', async ({
  createAccount,
  createBrowserPage,
}) => {
  const reader = await createBrowserPage();
  await reader.goto(await publishTrek(await createAccount('Walker')));

  await expect(reader.getByRole('heading', { name: 'Langtang Valley' })).toBeVisible();
  await expect(reader.getByRole('img', { name: /^End of day/ })).toHaveCount(2);

  await reader.getByRole('heading', { name: 'Sherpagaon to Ghoda Tabela' }).evaluate((heading) => {
    heading.scrollIntoView();
  });
  await expect(reader.getByRole('button', { name: 'Day 2', pressed: true })).toBeVisible();

  await reader.getByRole('link', { name: 'Photo from day 2' }).first().click();
  await expect(reader.getByRole('dialog')).toContainText('3 of 8');
});

test('the story can be read without JavaScript', async ({ browser, createAccount }) => {
  const context = await browser.newContext({ javaScriptEnabled: false });
  const reader = await context.newPage();
  await reader.goto(await publishTrek(await createAccount('Walker')));

  await expect(reader.getByRole('img', { name: 'The route' })).toBeVisible();
  await expect(reader.getByText('Down into the forest')).toBeVisible();
  await reader.getByText('2 more photos').click();
  await expect(reader.getByRole('link', { name: 'Photo from day 2' })).toHaveCount(5);
  await reader.getByRole('link', { name: 'Show miles' }).click();
  await expect(reader.getByRole('region', { name: 'Totals' })).toContainText('ft');
  await context.close();
});

test('the page has no axe finding, with or without days', async ({
  createAccount,
  createBrowserPage,
}) => {
  const account = await createAccount('Walker');
  const reader = await createBrowserPage();
  await reader.goto(await publishTrek(account));
  await expect(reader.getByRole('button', { name: 'All' })).toBeVisible();
  await expectAccessiblePage(reader);

  const emptyTrip = await SharedTrip.create(account);
  await reader.goto((await loadPublicPage(account, emptyTrip.id)).url);
  await expect(reader.getByText('No days to show yet')).toBeVisible();
  await expectAccessiblePage(reader);
});

test('resetting the link in the app ends the old address', async ({
  page,
  phone,
  account,
  createBrowserPage,
}) => {
  const trip = await recordTrek(account, { hasPhotos: false });
  const { url } = await loadPublicPage(account, trip.id);
  await phone.launchApp({ account, path: `/trips/${trip.id}` });
  await pressButton(page, 'Public page');
  await expect(page.getByText('Where you last stopped')).toBeVisible();

  await pressButton(page, 'Reset link');
  await pressButton(page, 'Reset');

  await expect(page.getByText(/\/public-trip\//)).not.toContainText(url.slice(-22));
  const reader = await createBrowserPage();
  await reader.goto(url);
  await expect(reader.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
});
