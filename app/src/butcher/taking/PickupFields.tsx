import { HalfDay } from '@butcher/core/contract/orders';
import { takingText } from '@butcher/core/locales/butcher/taking';
import { halfDayText } from '@butcher/core/locales/common/pickup-time';
import { capitalize } from '@butcher/core/locales/formats';
import { addDays, weekdayOf } from '@butcher/core/rules/dates';
import { LIMITS } from '@butcher/core/rules/limits';
import {
  isHalfDay,
  pickupTimeIn,
  warningOfPickup,
  type DayAndTime,
} from '@butcher/core/rules/pickup-warnings';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { space } from '../../ui/theme';
import { Calendar } from '../slots/Calendar';
import { useSchedule } from '../slots/use-schedule';
import type { Problems } from './checks';
import { typeInto, type Draft } from './drafts';
import type { Day } from './use-day';

const NEAR_DAYS = 7;

const styles = StyleSheet.create({
  chips: { alignItems: 'stretch' },
  day: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: space.xs },
  halfDay: { flexGrow: 1 },
});

interface DayProps {
  today: string;
  date: string;
  onPick: (date: string) => void;
}

function CalendarSheet({ today, date, onPick, onClose }: DayProps & { onClose: () => void }): ReactNode {
  const closures = useSchedule().data?.closures ?? [];
  return (
    <Sheet title={useText(takingText).pickup.otherDay} onClose={onClose}>
      <Calendar
        bounds={{ from: today, to: addDays(today, LIMITS.daysAheadByStaff) }}
        opensOn={date > today ? date : today}
        closed={closures}
        chosen={{ from: date, to: date }}
        onPick={(picked) => {
          onPick(picked);
          onClose();
        }}
      />
    </Sheet>
  );
}

function DayChips(props: DayProps): ReactNode {
  const { today, date, onPick } = props;
  const say = useText(takingText).pickup;
  const format = useFormats();
  const [isBrowsing, setBrowsing] = useState(false);
  const nearDays = Array.from({ length: NEAR_DAYS }, (_, days) => addDays(today, days));
  const chip = [styles.day, { minWidth: useTextWidth()(70) }];
  const isOtherDay = date !== '' && !nearDays.includes(date);
  return (
    <>
      <Row role="radiogroup" aria-label={say.day} gap="s" wrap style={styles.chips}>
        {nearDays.map((day, index) => (
          <Chip
            key={day}
            label={say.nearDays[index] ?? format.dayTile(day).label}
            detail={format.dayTile(day).detail}
            chosen={day === date}
            style={chip}
            onPress={() => onPick(day)}
          />
        ))}
        <Chip label={say.otherDay} chosen={isOtherDay} style={chip} onPress={() => setBrowsing(true)} />
      </Row>
      {isOtherDay && (
        <Text variant="strong">{`${capitalize(format.weekday(weekdayOf(date)))} ${format.date(date)}`}</Text>
      )}
      {isBrowsing && <CalendarSheet {...props} onClose={() => setBrowsing(false)} />}
    </>
  );
}

const Problem = ({ text }: { text: string | undefined }): ReactNode =>
  text !== undefined && (
    <Text variant="label" color="bad" role="alert">
      {text}
    </Text>
  );

interface PickupFieldsProps {
  draft: Draft;
  day: Day;
  problems: Problems;
}

export function PickupFields({ draft, day, problems }: PickupFieldsProps): ReactNode {
  const say = useText(takingText).pickup;
  const halfDays = useText(halfDayText).names;
  const { date, time } = draft.typed;
  const warning = warningOfPickup({ date, time: pickupTimeIn(time) }, day.now, day.load);
  const [hasChosen, setChosen] = useState(false);

  function choose(change: Partial<DayAndTime>): void {
    setChosen(true);
    typeInto(draft, change);
  }

  return (
    <>
      <DayChips today={day.now.date} date={date} onPick={(picked) => choose({ date: picked })} />
      <Problem text={problems.date} />
      <Row gap="s" wrap>
        <Row role="radiogroup" aria-label={say.halfDay} gap="s" basis={220} wrap>
          {HalfDay.options.map((half) => (
            <Chip
              key={half}
              label={capitalize(halfDays[half])}
              chosen={time === half}
              style={styles.halfDay}
              onPress={() => choose({ time: half })}
            />
          ))}
        </Row>
        <Stack basis={90}>
          <Field
            label={say.time}
            hideLabel
            placeholder={say.time}
            value={isHalfDay(time) ? '' : time}
            onChangeText={(typed) => choose({ time: typed })}
            aria-invalid={problems.time !== undefined}
            inputMode="decimal"
            autoComplete="off"
            selectTextOnFocus
          />
        </Stack>
      </Row>
      <Problem text={problems.time} />
      {warning && <Notice tone="warn" isResult={hasChosen} text={say.warnings[warning]} />}
      {!warning && day.isUnchecked && <Notice text={say.unchecked} />}
    </>
  );
}
