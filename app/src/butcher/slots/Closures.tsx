import type { Closure, ShopSchedule } from '@butcher/core/contract/schedule';
import { scheduleText } from '@butcher/core/locales/butcher/schedule';
import { capitalize } from '@butcher/core/locales/formats';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTextWidth } from '../../ui/text-width';
import { Calendar } from './Calendar';
import { useScheduleWrite } from './use-schedule';

function useClosureWords(): (closure: Closure) => string {
  const { range } = useText(scheduleText).closures;
  const { day } = useFormats();
  return ({ from, to }) => (from === to ? day(from) : range(day(from), day(to)));
}

/** A second tap ends the range, on either side of the first. A third starts another. */
function afterTap(chosen: Closure | null, date: string): Closure {
  const other = chosen && chosen.from === chosen.to ? chosen.from : date;
  return other < date ? { from: other, to: date } : { from: date, to: other };
}

function ClosureSheet({ schedule, onClose }: { schedule: ShopSchedule; onClose: () => void }): ReactNode {
  const say = useText(scheduleText).closures;
  const inWords = useClosureWords();
  const { shopId } = useWorkplace();
  const [chosen, setChosen] = useState<Closure | null>(null);
  // `today` is blank for a moment at midnight.
  const [openedOn] = useState(schedule.today);
  const firstDate = schedule.today || openedOn;
  const close = useScheduleWrite('close_dates');
  const isRange = chosen !== null && chosen.from !== chosen.to;
  return (
    <Sheet
      title={say.add}
      onClose={onClose}
      footer={
        <>
          <Failure error={close.error} />
          <Button
            label={isRange ? say.closeDays : say.closeDay}
            writes
            disabled={!chosen}
            busy={close.isPending}
            onPress={() => chosen && close.mutate({ shopId, ...chosen }, { onSuccess: onClose })}
          />
        </>
      }
    >
      <Calendar
        bounds={{ from: firstDate, to: schedule.lastClosableDate }}
        closed={schedule.closures}
        chosen={chosen}
        onPick={(date) => setChosen(afterTap(chosen, date))}
      />
      {/* Tall enough for each wording, or the calendar would move between two taps. */}
      <Stack gap="none" aria-live="polite" style={{ minHeight: 68 }}>
        {chosen && <Text variant="strong">{capitalize(inWords(chosen))}</Text>}
        {!isRange && <Text variant="detail">{chosen ? say.pickLast : say.pickFirst}</Text>}
      </Stack>
    </Sheet>
  );
}

export function Closures({ schedule }: { schedule: ShopSchedule }): ReactNode {
  const say = useText(scheduleText).closures;
  const inWords = useClosureWords();
  const { shopId, role } = useWorkplace();
  const textWidth = useTextWidth();
  const [isAdding, setAdding] = useState(false);
  const reopen = useScheduleWrite('reopen_dates');
  return (
    <>
      <Card gap="s">
        {schedule.closures.length === 0 && <Text color="muted">{say.none}</Text>}
        <Ruled>
          {schedule.closures.map((closure) => (
            <Row key={closure.from} wrap gap="s">
              <Stack basis={textWidth(180)}>
                <Text variant="strong">{capitalize(inWords(closure))}</Text>
              </Stack>
              {role === 'owner' && (
                <ConfirmButton
                  label={say.reopen}
                  aria-label={`${say.reopen} ${inWords(closure)}`}
                  look="quiet"
                  question={say.reopenQuestion(inWords(closure))}
                  busy={reopen.isPending && reopen.variables.from === closure.from}
                  onPress={() => reopen.mutate({ shopId, ...closure })}
                />
              )}
            </Row>
          ))}
        </Ruled>
      </Card>
      <Failure error={reopen.error} />
      {role === 'owner' && (
        <Button
          label={say.add}
          look="outline"
          glyph={Plus}
          writes
          disabled={schedule.today === ''}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && <ClosureSheet schedule={schedule} onClose={() => setAdding(false)} />}
    </>
  );
}
