import type { SetUpStep, ShopStanding } from '@butcher/core/contract/shop-settings';
import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button, type ButtonProps } from '../../ui/Button';
import { Card, Ruled } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Heading } from '../../ui/Text';
import { useStanding } from './use-standing';

function useBeginnings(): Record<SetUpStep, () => void> {
  const navigation = useNavigation();
  return {
    profile: () => navigation.navigate('ShopProfile'),
    hours: () => navigation.navigate('OpeningHours'),
    slots: () => navigation.navigate('Counter', { screen: 'Slots' }),
    catalog: () => navigation.navigate('Counter', { screen: 'Catalog' }),
    payments: () => navigation.navigate('Payments'),
  };
}

/** Where a new shop's owner goes on to, once `step` is done. */
export function useStepAfter(step: SetUpStep): SetUpStep | undefined {
  const { role } = useWorkplace();
  const { status, stepsLeft = [] } = useStanding().data ?? {};
  return role === 'owner' && status === 'pending' && !stepsLeft.includes(step) ? stepsLeft[0] : undefined;
}

export function NextSetUpStep({ step, look }: { step: SetUpStep } & Pick<ButtonProps, 'look'>): ReactNode {
  const begin = useBeginnings();
  return <Button label={useText(shopHomeText).nextStep} look={look} onPress={begin[step]} />;
}

export function SetUpList({ standing }: { standing: ShopStanding }): ReactNode {
  const { stepsLeft, unstatedAllergens } = standing;
  const say = useText(shopHomeText);
  const navigation = useNavigation();
  const begin = useBeginnings();
  if (stepsLeft.length + unstatedAllergens === 0) return null;
  return (
    <Card gap="xs">
      <Heading>{say.setUp}</Heading>
      <Ruled>
        {stepsLeft.map((step) => (
          <LinkRow key={step} glyph={CircleDashed} {...say.steps[step]} onPress={begin[step]} />
        ))}
        {unstatedAllergens > 0 && (
          <LinkRow
            glyph={CircleDashed}
            {...say.allergens(unstatedAllergens)}
            onPress={() => navigation.navigate('Allergens')}
          />
        )}
      </Ruled>
    </Card>
  );
}
