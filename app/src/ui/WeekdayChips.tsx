import { capitalize, MONDAY_FIRST } from '@butcher/core/locales/formats';
import type { ReactNode } from 'react';
import { useFormats } from '../device/language';
import { Chip } from './Choices';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTextWidth } from './text-width';

interface WeekdayChipsProps {
  label: string;
  /** Left out of the choice, which then makes two even lines. */
  except?: number;
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

export function WeekdayChips({ label, except, chosen, onChange }: WeekdayChipsProps): ReactNode {
  const format = useFormats();
  const inThirds = { flexGrow: 1, flexBasis: useTextWidth()(104), minWidth: '30%' } as const;
  const toggle = (day: number): void =>
    onChange(chosen.includes(day) ? chosen.filter((each) => each !== day) : [...chosen, day].sort());
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row gap="s" wrap>
        {MONDAY_FIRST.filter((day) => day !== except).map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={capitalize(format.weekday(day))}
            chosen={chosen.includes(day)}
            style={except !== undefined && inThirds}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Stack>
  );
}
