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
  };
}

export function NextSetUpStep({ step }: { step: SetUpStep }): ReactNode {
  const begin = useBeginnings();
  return <Button label={useText(shopHomeText).nextStep} onPress={begin[step]} />;
}

export function SetUpList({ standing: { status, stepsLeft } }: { standing: ShopStanding }): ReactNode {
  const say = useText(shopHomeText);
  const begin = useBeginnings();
  if (stepsLeft.length === 0) return status === 'pending' && <Notice tone="good" text={say.allSet} />;
  return (
    <Card gap="xs">
      <Heading>{say.setUp}</Heading>
      <Ruled>
        {stepsLeft.map((step) => (
          <LinkRow key={step} glyph={CircleDashed} {...say.steps[step]} onPress={begin[step]} />
        ))}
      </Ruled>
    </Card>
  );
}
