import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigator } from '../../src/navigation/navigator';
import { stage, startApp } from '../start-app';

const { shop } = stage;
const poster = `${stage.url}/s/${shop.qrSlug}`;

const follow = (url) => act(() => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }));
const stack = () => navigator.getRootState().routes;

test('a link opens on top of the counter, and only once', async () => {
  await startApp(shop.owner, '/counter');
  await screen.findByRole('button', { name: 'Cutting list' });
  const counter = { key: stack()[0].key };

  for (const link of [poster, poster, 'monboucher://']) await follow(link);
  expect(stack()).toMatchObject([counter, { name: 'Shop', params: { qrSlug: shop.qrSlug } }]);

  await follow(`${stage.url}/counter/shop`);
  expect(stack()).toMatchObject([counter]);
  expect(navigator.getCurrentRoute().name).toBe('ShopHome');
});

test('the link that started the app is waited for', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 400, poster)));
  await startApp(null, '/');
  expect(await screen.findByText('Bavette')).toBeOnTheScreen();
});
