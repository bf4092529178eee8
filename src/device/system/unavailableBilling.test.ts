import { unavailableBilling } from './unavailableBilling';

it('offers, sells and restores nothing', async () => {
  expect(await unavailableBilling.offerings()).toEqual([]);
  expect(await unavailableBilling.purchase('yearly')).toEqual({ status: 'unavailable' });
  expect(await unavailableBilling.restore()).toEqual({ status: 'unavailable' });
});
