import { native, on } from '../../../../dev/phone/testing';
import { createStoreBilling } from './billing';

const store = native.StoreBilling;
const billing = createStoreBilling();
const [MONTHLY, ANNUAL] = ['skindiary.monthly', 'skindiary.annual'];
const FREE = { isPro: false, productType: 'none', expiresAt: null };

beforeEach(() => jest.clearAllMocks());

test('a store with nothing on sale is a failure, not an empty paywall', async () => {
  await expect(billing.getPlans()).rejects.toThrow('on sale');
});

test('a store that can’t be reached is a failure, not the free tier', async () => {
  const query = process.env.EXPO_OS === 'ios' ? store.currentEntitlements : store.purchases;
  query.mockRejectedValueOnce(new Error('unreachable'));
  await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
  expect(await billing.getEntitlement()).toEqual(FREE);
});

on('ios', () => {
  const week = { isFree: true, unit: 'week', count: 1 };
  const product = { id: ANNUAL, displayPrice: '£29.99', price: 29.99 };
  const expiresAt = '2020-02-01T00:00:00.000Z';
  const owned = {
    productId: ANNUAL,
    isVerified: true,
    isRevoked: false,
    expiresAt: Date.parse(expiresAt),
  };

  test.each([
    [7, { isEligibleForIntroOffer: true, introOffer: week }],
    [null, { isEligibleForIntroOffer: false, introOffer: week }],
    [null, { isEligibleForIntroOffer: true, introOffer: { ...week, isFree: false } }],
    [null, { isEligibleForIntroOffer: true }],
  ])('the trial is %p days for %j', async (trialDays, offer) => {
    store.products.mockResolvedValueOnce([{ ...product, ...offer }]);
    expect(await billing.getPlans()).toEqual([
      { type: 'annual', displayPrice: '£29.99', amount: 29.99, trialDays },
    ]);
  });

  test('a listed subscription counts past its date, as in a grace period', async () => {
    const older = { ...owned, productId: MONTHLY, expiresAt: owned.expiresAt - 1 };
    store.currentEntitlements.mockResolvedValueOnce([older, owned]);
    expect(await billing.restore()).toEqual({ isPro: true, productType: 'annual', expiresAt });
    expect(store.sync).toHaveBeenCalledTimes(1);
  });

  test.each([{ isVerified: false }, { isRevoked: true }, { productId: 'other' }])(
    'a transaction with %j grants nothing',
    async (flaw) => {
      store.currentEntitlements.mockResolvedValueOnce([{ ...owned, ...flaw }]);
      expect(await billing.getEntitlement()).toEqual(FREE);
      expect(store.sync).not.toHaveBeenCalled();
    },
  );

  test('passes on how a purchase ended, and refuses an unverified one', async () => {
    for (const outcome of ['purchased', 'cancelled', 'pending']) {
      store.purchase.mockResolvedValueOnce(outcome);
      expect(await billing.purchase('monthly')).toBe(outcome);
    }
    expect(store.purchase).toHaveBeenLastCalledWith(MONTHLY);
    store.purchase.mockResolvedValueOnce('unverified');
    await expect(billing.purchase('monthly')).rejects.toThrow('verified');
  });
});

on('android', () => {
  const paid = { displayPrice: '£3.99', priceMicros: 3_990_000, period: 'P1M' };
  const offer = (offerId, ...before) => ({
    productId: MONTHLY,
    offerId,
    token: offerId ?? 'base',
    phases: [...before, paid],
  });
  const trial = (period) => offer('trial', { displayPrice: 'Free', priceMicros: 0, period });
  const discount = offer('half', { ...paid, priceMicros: 1_990_000 });
  const bought = { productIds: [MONTHLY], token: 't', state: 'purchased', isAcknowledged: false };

  function buy(response, purchases = []) {
    store.offers.mockResolvedValueOnce([offer(null), trial('P1W')]);
    store.purchase.mockImplementationOnce(async () => {
      if (purchases.length > 0) store.purchases.mockResolvedValueOnce(purchases);
      return response;
    });
    return billing.purchase('monthly');
  }

  test.each([
    [7, [offer(null), trial('P1W')]],
    [7, [trial('P7D'), offer(null)]],
    [null, [discount, offer(null)]],
  ])('shows the renewal price, with a trial of %p days', async (trialDays, offers) => {
    store.offers.mockResolvedValueOnce(offers);
    expect(await billing.getPlans()).toEqual([
      { type: 'monthly', displayPrice: '£3.99', amount: 3.99, trialDays },
    ]);
  });

  test('buys the trial that was shown, and acknowledges it', async () => {
    expect(await buy(0, [bought])).toBe('purchased');
    expect(store.purchase).toHaveBeenCalledWith(MONTHLY, 'trial');
    expect(store.acknowledge.mock.calls).toEqual([['t']]);
  });

  test('a pending payment is not acknowledged and grants nothing', async () => {
    const pending = [{ ...bought, state: 'pending' }];
    expect(await buy(0, pending)).toBe('pending');
    store.purchases.mockResolvedValueOnce(pending);
    expect(await billing.getEntitlement()).toEqual(FREE);
    expect(store.acknowledge).not.toHaveBeenCalled();
  });

  test('tells cancelling, owning already and a refusal apart', async () => {
    expect(await buy(1)).toBe('cancelled');
    expect(await buy(7, [bought])).toBe('purchased');
    await expect(buy(3)).rejects.toThrow('response 3');
  });

  test('never sells a second plan beside the first', async () => {
    store.purchases.mockResolvedValueOnce([{ ...bought, isAcknowledged: true }]);
    expect(await billing.purchase('annual')).toBe('purchased');
    expect(store.purchase).not.toHaveBeenCalled();
  });

  test('a failed acknowledgement still grants access, and is tried again', async () => {
    store.purchases.mockResolvedValueOnce([bought]).mockResolvedValueOnce([bought]);
    store.acknowledge.mockRejectedValueOnce(new Error('Play answered 12'));
    const monthly = { isPro: true, productType: 'monthly', expiresAt: null };
    expect(await billing.getEntitlement()).toEqual(monthly);
    expect(await billing.restore()).toEqual(monthly);
    expect(store.acknowledge).toHaveBeenCalledTimes(2);
  });
});
