import { couponRoutes } from '@kosher/types/coupons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Button } from 'react-native';
import { DayPicker } from '../src/platform/day-picker';
import { CouponPage } from '../src/screens/coupons/CouponPage';
import { renderScreen } from './support/render';
import { fixedAccount } from './support/stand-in-client';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
}));
jest.mock('../src/screens/media/MediaGallery', () => ({ MediaGallery: () => null }));

test('the call button opens the dialer, and a phone without one is told what to do', async () => {
  const business = fixedAccount();
  const coupon = {
    ...{ id: business.id, businessId: business.id, business, businessName: 'Levi', title: 'Challah', description: '' },
    ...{ category: 'product', priceOriginal: null, priceDiscounted: null, link: null, phone: '+97226234567' },
    ...{ mediaKeys: [], media: [], expiresAt: '2027-12-31', state: 'active', createdAt: '2027-11-09T08:00:00.000Z' },
  };
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));
  await renderScreen(CouponPage, { params: { id: coupon.id }, replies: [[couponRoutes.read, coupon]] });
  await fireEvent.press(await screen.findByRole('button', { name: 'Call' }));
  expect(await screen.findByText(/This device could not open it/)).toBeOnTheScreen();
  expect(openURL).toHaveBeenCalledWith('tel:+97226234567');
  expect(screen.getByText('02-623-4567')).toBeOnTheScreen();
});

test("the calendar gives the day that was tapped, at any hour of the phone's own time", async () => {
  const onChange = jest.fn();
  const opener = (open) => <Button title="Open" onPress={open} />;
  await render(
    <DayPicker label="Expiry" value="2027-12-31" earliest="2027-11-09" onChange={onChange} opener={opener} />,
  );
  for (const hour of [0, 23]) {
    await fireEvent.press(screen.getByRole('button'));
    expect(screen.getByLabelText('Expiry').props.value).toEqual(new Date(2027, 11, 31));
    await fireEvent(screen.getByLabelText('Expiry'), 'valueChange', {}, new Date(2028, 0, 1, hour));
  }
  expect(onChange.mock.calls).toEqual([['2028-01-01'], ['2028-01-01']]);
  expect(screen.queryByLabelText('Expiry')).toBeNull();
});
