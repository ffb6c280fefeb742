import { couponRoutes } from '@kosher/types/coupons';
import { expect, test } from './support/test';

test('a business publishes a coupon, and a customer finds it, calls and writes', async ({ newUser }) => {
  const business = { businessName: 'Levi Bakery', category: 'Food' };
  const [seller, buyer] = await Promise.all([newUser({ type: 'business', business }), newUser()]);
  const [shop, customer] = [seller.page, buyer.page];
  const title = `Challah basket ${seller.username}`;
  const publish = () => shop.getByRole('button', { name: 'Publish' }).click();
  const priceError = shop.getByText('The discounted price must be lower than the original.');
  const contactError = shop.getByText('At least one of link or phone is required.');

  await test.step('a discounted price of 120 against 100 is blocked, and so is a coupon with no link or phone', async () => {
    await shop.getByRole('tab', { name: 'Coupons' }).click();
    await shop.getByRole('button', { name: 'Create coupon' }).click();
    await shop.getByLabel('Title').fill(title);
    await shop.getByRole('radio', { name: 'Food basket' }).click();
    await shop.getByLabel('Original price').fill('100');
    await shop.getByLabel('Discounted price').fill('120');
    await publish();
    await expect(priceError).toBeVisible();

    await shop.getByLabel('Original price').fill('150.50 ₪');
    await expect(priceError).toBeHidden();
    await publish();
    await expect(contactError).toBeVisible();
    expect((await seller.call(couponRoutes.mine, {})).items).toEqual([]);
  });

  await test.step('a draft is saved, then edited and published', async () => {
    await shop.getByLabel('Phone').fill('02 623 4567');
    await shop.getByLabel('Expiry date').fill('2027-12-31');
    await shop.getByRole('button', { name: 'Save as draft' }).click();
    await expect(shop.getByRole('article')).toContainText('draft');
    await shop.getByRole('button', { name: 'Edit' }).click();
    await shop.getByLabel('Description').fill('Four challahs and a cake');
    await publish();
    await expect(shop.getByRole('article')).toContainText('active');
  });

  await test.step('a regular account has no create button, and the call button starts the dialer', async () => {
    await customer.getByRole('tab', { name: 'Coupons' }).click();
    await customer.getByRole('searchbox').fill(`challah ${seller.username}`);
    await expect(customer.getByRole('button', { name: /Create coupon|My coupons/ })).toHaveCount(0);
    await customer.getByRole('radio', { name: 'Donation' }).click();
    await expect(customer.getByText('No coupons found')).toBeVisible();
    await customer.getByRole('radio', { name: 'Food basket' }).click();
    await expect(customer.getByRole('link', { name: title })).toContainText('20% off');
    await customer.getByRole('link', { name: title }).click();
    await expect(customer.getByText('The app takes no payment and no fee.')).toBeVisible();

    // The address is caught on its way out of the page, so that no real dialer opens.
    await customer.evaluate(`navigation.addEventListener('navigate', (event) => {
      if (event.destination.sameDocument) return;
      event.preventDefault();
      window.dialled = event.destination.url;
    })`);
    await customer.getByRole('button', { name: 'Call', exact: true }).click();
    await expect.poll(() => customer.evaluate('window.dialled')).toBe('tel:+97226234567');
  });

  await test.step('"Message business" opens a chat with the coupon in it', async () => {
    await customer.getByRole('button', { name: 'Message business' }).click();
    await expect(customer).toHaveURL(new RegExp(seller.id));
    await expect(customer.getByText(title).filter({ visible: true })).toBeVisible();
  });

  await test.step('pausing takes it off the list, and deleting removes it', async () => {
    await shop.getByRole('button', { name: 'Pause' }).click();
    await expect(shop.getByRole('article')).toContainText('paused');
    expect((await buyer.call(couponRoutes.list, { q: seller.username })).items).toEqual([]);
    await shop.getByRole('button', { name: 'Delete' }).click();
    await shop.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(shop.getByText('You have no coupons yet')).toBeVisible();
  });
});
