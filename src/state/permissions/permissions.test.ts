import { createTestPhone } from '../../../test/support/testPhone';

async function createPhoneWithPermissions(changes: object) {
  const phone = createTestPhone();
  phone.device.locationPermissions = { ...phone.device.locationPermissions, ...changes };
  await phone.services.ready;
  await phone.setForeground(true);
  return phone;
}

test.each([{ foreground: 'denied' }, { isPrecise: false }, { areServicesEnabled: false }])(
  '%o blocks recording and is resolved in the settings',
  async (changes) => {
    const { services, adapters } = await createPhoneWithPermissions(changes);
    await services.permissions.resolveChecklistItem('preciseLocation');
    expect(services.permissions.store.getState().canRecord).toBe(false);
    expect(adapters.system.openAppSettings).toHaveBeenCalledTimes(1);
  },
);

test('denied background location is on the checklist and does not block recording', async () => {
  const { services } = await createPhoneWithPermissions({ background: 'denied' });
  const { canRecord, checklist } = services.permissions.store.getState();
  expect(canRecord).toBe(true);
  expect(checklist.filter((item) => !item.isSatisfied)).toMatchObject([
    { id: 'backgroundLocation' },
  ]);
});

test('asking for background location asks for foreground location first', async () => {
  const { services } = await createPhoneWithPermissions({
    foreground: 'undetermined',
    background: 'undetermined',
  });
  await services.permissions.resolveChecklistItem('backgroundLocation');
  expect(services.permissions.store.getState().location).toMatchObject({
    foreground: 'granted',
    background: 'granted',
  });
});
