import type { ShopSchedule } from '@butcher/core/contract/schedule';
import type { SpecialDays } from '@butcher/core/contract/special-days';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { describeDates } from '@butcher/core/locales/common/special-days';
import { capitalize } from '@butcher/core/locales/formats';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Card, Row, Ruled, Stack } from '../../../ui/layout';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { isPast } from './draft';

function Summary({ special, today }: { special: SpecialDays; today: string }): ReactNode {
  const say = useText(specialDaysText);
  const { day } = useFormats();
  const { name, days, ordering, onlyItemIds } = special;
  const orders = ordering ? say.ordering(day(ordering.from), day(ordering.until)) : say.usualOrdering;
  const isOver = isPast(special, today);
  return (
    <Stack gap="none" fill>
      <Text variant="strong">{name}</Text>
      <Text>
        {capitalize(
          describeDates(
            days.map(({ date }) => date),
            useLanguage(),
          ),
        )}
      </Text>
      <Text variant="detail">{isOver ? say.past : orders}</Text>
      {isOver && onlyItemIds.length > 0 && <Text variant="detail">{say.stillKept(onlyItemIds.length)}</Text>}
    </Stack>
  );
}

export function SpecialDaysList({ schedule: { specialDays, today } }: { schedule: ShopSchedule }): ReactNode {
  const say = useText(specialDaysText);
  const navigation = useNavigation();
  const isOwner = useWorkplace().role === 'owner';
  const past = specialDays.filter((special) => isPast(special, today));
  const listed = [...specialDays.filter((special) => !past.includes(special)), ...(isOwner ? past : [])];
  return (
    <>
      <Card gap="s">
        {listed.length === 0 && <Text color="muted">{say.none}</Text>}
        <Ruled>
          {listed.map((special) => {
            const summary = <Summary special={special} today={today} />;
            if (!isOwner) return <Row key={special.id}>{summary}</Row>;
            return (
              <Tappable
                key={special.id}
                onPress={() => navigation.navigate('SpecialDays', { specialDaysId: special.id })}
              >
                <Row>
                  {summary}
                  <Icon glyph={past.includes(special) ? Copy : Pencil} />
                </Row>
              </Tappable>
            );
          })}
        </Ruled>
      </Card>
      {isOwner && (
        <Button
          label={say.add}
          look="outline"
          glyph={Plus}
          writes
          onPress={() => navigation.navigate('SpecialDays')}
        />
      )}
    </>
  );
}
