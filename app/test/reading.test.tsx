import { expect, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/cache';
import { useRead } from '../src/api/hooks';
import { stage } from './start-app';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer>{children}</NavigationContainer>
  </QueryClientProvider>
);

test('a read with an interval asks again by itself, and is kept like any other', async () => {
  const { qrSlug } = stage.shop;
  await renderHook(() => useRead('get_shop', { qrSlug }, { kept: true, rereadEveryMs: 10 }), { wrapper });
  const query = queryClient.getQueryCache().find({ queryKey: ['get_shop', { qrSlug }] });
  await waitFor(() => expect(query.state.dataUpdateCount).toBeGreaterThan(2));
  expect(query.meta).toEqual({ kept: true });
});
