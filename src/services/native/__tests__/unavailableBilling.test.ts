import { unavailableBilling } from '../unavailableBilling';

it('rejects purchases and restores as unavailable and never grants Pro', async () => {
  await expect(unavailableBilling.purchase('yearly')).rejects.toMatchObject({
    code: 'unavailable',
  });
  await expect(unavailableBilling.restore()).rejects.toMatchObject({ code: 'unavailable' });
  expect(await unavailableBilling.getStatus()).toEqual({
    isPro: false,
    expiresAt: null,
    productId: null,
  });
});
