import type { SetUpStep, ShopStanding } from '@butcher/core/contract/shop-settings';
import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import { useNavigation } from '@react-navigation/native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Ruled } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Heading } from '../../ui/Text';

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

export function NextSetUpStep({ step }: { step: SetUpStep }): ReactNode {
  const begin = useBeginnings();
  return <Button label={useText(shopHomeText).nextStep} onPress={begin[step]} />;
}

export function SetUpList({ standing }: { standing: ShopStanding }): ReactNode {
  const { status, stepsLeft, unstatedAllergens } = standing;
  const say = useText(shopHomeText);
  const navigation = useNavigation();
  const begin = useBeginnings();
  return (
    <>
      {stepsLeft.length === 0 && status === 'pending' && <Notice tone="good" text={say.allSet} />}
      {stepsLeft.length + unstatedAllergens > 0 && (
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
      )}
    </>
  );
}
