import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';

interface OtherDaysProps {
  weekday: number;
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

export function OtherDays({ weekday, chosen, onChange }: OtherDaysProps): ReactNode {
  const { copyTo } = useText(scheduleText).day;
  const format = useFormats();
  const dayWidth = useTextWidth()(104);
  return (
    <Stack gap="xs">
      <Text variant="label">{copyTo}</Text>
      <Row role="group" aria-label={copyTo} gap="s" wrap>
        {MONDAY_FIRST.filter((day) => day !== weekday).map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={capitalize(format.weekday(day))}
            chosen={chosen.includes(day)}
            style={{ flexGrow: 1, flexBasis: dayWidth, minWidth: '30%' }}
            onPress={() =>
              onChange(chosen.includes(day) ? chosen.filter((each) => each !== day) : [...chosen, day])
            }
          />
        ))}
      </Row>
    </Stack>
  );
}
