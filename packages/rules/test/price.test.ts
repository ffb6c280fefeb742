import fc from 'fast-check';
import { expect, test } from 'vitest';
import { phoneAsDialled, readPhone } from '../src/phone';
import { discountPercent, readPrice } from '../src/price';

test('every price is read back to the agora, however it is typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999 }), (agorot) => {
      const price = agorot / 100;
      const grouped = price.toLocaleString('en-US', { minimumFractionDigits: 2 });
      const typed = [String(price), `₪${grouped}`, `\u200F${price.toFixed(2).replace('.', ',')} ש״ח`];
      expect(typed.map(readPrice)).toEqual([price, price, price]);
    }),
    { seed: 7 },
  );
});

test.each(['', 'free', '-1', '1.005', '1e3', '12,34,56', '10000000'])('"%s" is not a price', (typed) =>
  expect(readPrice(typed)).toBeNull(),
);

test('a discount is exact, and never rounded up', () => {
  expect([discountPercent(1.1, 0.99), discountPercent(180, 119.9), discountPercent(100, 0.01)]).toEqual([10, 33, 99]);
});

test.each(['+97226234567', '+972522345678', '*1234', '1800123456', '+12125550123'])(
  '%s survives being shown in the editor and saved again',
  (stored) => expect(readPhone(phoneAsDialled(stored))).toBe(stored),
);
