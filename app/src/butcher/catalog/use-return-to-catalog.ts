import { StackActions, useNavigation } from '@react-navigation/native';
import { useLeaveWhen } from '../../navigation/use-leave-when';

export function useReturnToCatalog(isDone: boolean): void {
  const navigation = useNavigation();
  useLeaveWhen(isDone, () => navigation.dispatch(StackActions.popTo('Counter', { screen: 'Catalog' })));
}
