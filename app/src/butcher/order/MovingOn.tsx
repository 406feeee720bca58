import type { Order } from '@butcher/core/contract/orders';
import { counterText, headlineOf } from '@butcher/core/locales/butcher/counter';
import { handoverText } from '@butcher/core/locales/common/handover';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button, type ButtonProps } from '../../ui/Button';
import { useNextOrder } from './use-next-order';

export function BackToBoard({ look }: Pick<ButtonProps, 'look'>): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label={useText(counterText).backToBoard}
      look={look}
      onPress={() => navigation.navigate('Counter', { screen: 'Board' }, { pop: true })}
    />
  );
}

/** Where to go from an order that has just been prepared. */
export function MovingOn({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  const next = useNextOrder(order);
  return (
    <>
      {next && (
        <Button
          label={handoverText[language].nextOrder(headlineOf(next, language))}
          onPress={() => navigation.dispatch(StackActions.replace('CounterOrder', { orderId: next.id }))}
        />
      )}
      <BackToBoard look={next ? 'quiet' : 'main'} />
    </>
  );
}
