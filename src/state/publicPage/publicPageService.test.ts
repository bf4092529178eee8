import { flushPromises } from '../../../test/support/fakeClock';
import { addPublicPageRoutes } from '../../../test/support/fakePublicPageRoutes';
import { createRecordingPhone } from '../../../test/support/testPhone';

async function createPhoneWithPage() {
  const { phone, server, tripId } = await createRecordingPhone();
  const serverPage = addPublicPageRoutes(server, tripId);
  await phone.services.publicPages.loadPage(tripId);
  const getPage = () => phone.services.publicPages.store.getState().pagesByTripId[tripId];
  return { phone, tripId, serverPage, getPage };
}

test('switching off offline is pending across a restart until it is confirmed', async () => {
  const { phone, tripId, serverPage, getPage } = await createPhoneWithPage();
  await phone.setOnline(false);
  await phone.services.publicPages.setSwitches(tripId, { isEnabled: false });
  await phone.restart();
  await phone.services.publicPages.loadPage(tripId);
  expect(getPage()).toMatchObject({ isEnabled: false, pendingChanges: ['isEnabled'] });

  await phone.setOnline(true);

  expect(getPage()).toMatchObject({ isEnabled: false, pendingChanges: [] });
  expect(serverPage.isEnabled).toBe(false);
});

test('a reset replaces the link once it is confirmed', async () => {
  const { phone, serverPage, getPage } = await createPhoneWithPage();
  const { url } = getPage();

  await phone.services.publicPages.resetLink(getPage());
  await flushPromises();

  expect(serverPage.url).not.toBe(url);
  expect(getPage()).toMatchObject({ url: serverPage.url, pendingChanges: [] });
});

test('a page that was never loaded reports that the phone is offline', async () => {
  const { phone, tripId } = await createRecordingPhone();
  await phone.setOnline(false);

  await phone.services.publicPages.loadPage(tripId);

  expect(phone.services.publicPages.store.getState().statusByTripId[tripId]).toBe('offline');
});

test('deleting the trip removes its page from the phone', async () => {
  const { phone, tripId, getPage } = await createPhoneWithPage();
  await phone.setOnline(false);

  await phone.services.trips.deleteTrip(tripId);
  await phone.restart();
  await phone.services.publicPages.loadPage(tripId);

  expect(getPage()).toBeUndefined();
});
