import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import { stage, startApp, tap } from '../start-app';

test('the pickup ticket leads to the phone’s maps and to its calendar', async () => {
  const { id, shop, slotStart } = stage.orders.paid;
  jest.mocked(Linking.openURL).mockResolvedValue();
  await startApp(stage.customer, `/orders/${id}`);

  await tap('Directions');
  const { searchParams } = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
  expect(searchParams.get(Platform.OS === 'ios' ? 'daddr' : 'destination')).toBe(shop.addressText);

  await tap('Add to calendar');
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  expect(createEventInCalendarAsync.mock.lastCall).toMatchObject([
    { title: 'Pickup · Maison Vernay', location: shop.addressText, startDate: new Date(slotStart.at) },
  ]);
});
