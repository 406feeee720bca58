import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** In an effect, so that the screen's guard on unsaved changes has already let go. */
export function useReturnToCatalog(isDone: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDone) navigation.dispatch(StackActions.popTo('Counter', { screen: 'Catalog' }));
  }, [isDone, navigation]);
}
