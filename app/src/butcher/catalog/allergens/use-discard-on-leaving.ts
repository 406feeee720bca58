import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { discardDrafts } from './drafts';

/** Whoever leaves the grid has agreed to lose its ticks. One that is only hidden, as behind sign-in, keeps them. */
export function useDiscardOnLeaving(shopId: string): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(
    () => () => {
      if (navigation.getState()?.routes.every((route) => route.key !== key)) discardDrafts(shopId);
    },
    [navigation, key, shopId],
  );
}
