import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { onStoredElsewhere } from '../src/device/other-tabs';
import { createStoredState } from '../src/device/stored-state';

jest.mock('../src/device/other-tabs', () => ({ onStoredElsewhere: jest.fn() }));

test('what another browser tab wipes leaves this one’s memory too', async () => {
  const note = createStoredState('personal:note', v.object({ words: v.string() }), { words: '' });
  await note.restored;
  await note.setState({ words: 'For nobody else' });

  await AsyncStorage.removeItem('personal:note');
  const [[, tellOfChange]] = jest.mocked(onStoredElsewhere).mock.calls;
  const next = new Promise((resolve) => note.subscribe(resolve));
  tellOfChange(true);
  expect(await next).toEqual({ words: '' });
});
