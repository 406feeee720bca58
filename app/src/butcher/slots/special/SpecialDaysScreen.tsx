import { problemsOf } from '@butcher/core/contract/problems';
import type { ShopSchedule } from '@butcher/core/contract/schedule';
import { SpecialDaysPlan, type SpecialDays } from '@butcher/core/contract/special-days';
import { specialDaysText } from '@butcher/core/locales/butcher/special-days';
import { basicText } from '@butcher/core/locales/common/basics';
import { describeProblem } from '@butcher/core/locales/problems';
import { itemsOf, type Item } from '@butcher/core/rules/items';
import { orderedOf } from '@butcher/core/rules/stocks';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useRead } from '../../../api/hooks';
import { useFormats, useLanguage, useText } from '../../../device/language';
import type { ScreenProps } from '../../../navigation/routes';
import { useLeaveWhen } from '../../../navigation/use-leave-when';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { ConfirmButton, UnsavedGuard } from '../../../ui/confirm';
import { Field } from '../../../ui/Field';
import { TwoPanes } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { PendingScreen, Screen } from '../../../ui/Screen';
import { Empty, Failure, shownData } from '../../../ui/states';
import { useCatalog } from '../../catalog/use-catalog';
import { forOwner } from '../../shop/for-owner';
import { useSchedule, useScheduleWrite } from '../use-schedule';
import { DateFields } from './DateFields';
import { draftOf, isPast, orderingOf, type Draft } from './draft';
import { ItemFields } from './ItemFields';
import { LimitFields } from './LimitFields';
import { OrderingFields } from './OrderingFields';

interface EditorProps extends ScreenProps<'SpecialDays'> {
  schedule: ShopSchedule;
  items: Item[];
}

/** What web and telephone have taken of the limits as they are stored. */
function useOrdered(stored: SpecialDays | undefined, today: string): (itemId: string) => string[] {
  const format = useFormats();
  const { shopId } = useWorkplace();
  const date = stored?.days.find((day) => day.date >= today)?.date;
  const stocks = useRead('get_day_load', { shopId, date }, { live: true }).data?.limits ?? [];
  const limits = stored && date !== undefined ? stored.limits : [];
  return (itemId) =>
    orderedOf(itemId, limits, stocks)
      .filter(({ occasion }) => occasion !== null)
      .map(({ measure, ordered }) => format.quantity(measure, ordered));
}

function Editor({ specialDaysId, schedule, items }: EditorProps): ReactNode {
  const say = useText(specialDaysText);
  const basics = useText(basicText);
  const language = useLanguage();
  const navigation = useNavigation();
  const { shopId } = useWorkplace();
  const [id] = useState(() => specialDaysId ?? randomUUID());
  const stored = schedule.specialDays.find((each) => each.id === id);
  // `today` is blank for a moment at midnight.
  const [opened] = useState(() => ({
    stored,
    today: schedule.today,
    draft: draftOf(stored, schedule.today),
  }));
  const today = schedule.today || opened.today;
  const [draft, setDraft] = useState(opened.draft);
  const [hasTried, setTried] = useState(false);
  const ordered = useOrdered(stored, today);
  const saving = useScheduleWrite('save_special_days');
  const deletion = useScheduleWrite('delete_special_days');

  const isDone = saving.isSuccess || deletion.isSuccess;
  useLeaveWhen(isDone, () => navigation.dispatch(StackActions.popTo('Counter', { screen: 'Slots' })));

  if (specialDaysId !== undefined && !opened.stored)
    return (
      <Screen title={say.title}>
        <Empty glyph={Trash} title={say.gone} />
      </Screen>
    );

  const change = (changes: Partial<Draft>): void => setDraft({ ...draft, ...changes });
  const limitsBut = (itemId: string): Draft['limits'] =>
    draft.limits.filter((limit) => limit.itemId !== itemId);
  const plan = v.safeParse(SpecialDaysPlan, { ...draft, ordering: orderingOf(draft, today) });
  const problems = hasTried ? problemsOf(plan.issues ?? []) : {};
  const isWrong = (field: keyof Draft): boolean =>
    Object.keys(problems).some((path) => path.startsWith(field));

  function save(): void {
    setTried(true);
    // Having been told of another device's change, the owner may save over it.
    const { version } = (saving.error?.code === 'changed_elsewhere' ? stored : opened.stored) ?? {};
    if (plan.success) saving.mutate({ shopId, specialDaysId: id, version, plan: plan.output });
  }

  function refusal(): ReactNode {
    if (hasTried && !plan.success) return <Notice tone="bad" text={say.checkFields} />;
    return saving.error?.details.fields ? (
      <Notice tone="bad" text={say.dates.refused} />
    ) : (
      <Failure error={saving.error} />
    );
  }

  const aside = (
    <>
      <ItemFields list="onlyItemIds" lists={draft} items={items} onChange={change} />
      <ItemFields list="leftOutItemIds" lists={draft} items={items} onChange={change} />
      <LimitFields
        kind="special"
        limits={draft.limits}
        ordered={ordered}
        items={items}
        onSet={(limit, onDone) => {
          change({ limits: [...limitsBut(limit.itemId), limit] });
          onDone();
        }}
        onLift={({ itemId }) => change({ limits: limitsBut(itemId) })}
      />
      {opened.stored && (
        <ConfirmButton
          label={say.delete(opened.stored.name).confirm}
          look="danger"
          glyph={Trash}
          question={say.delete(opened.stored.name)}
          busy={deletion.isPending}
          onPress={() => deletion.mutate({ shopId, specialDaysId: id })}
        />
      )}
    </>
  );
  return (
    <Screen
      title={say.title}
      wide
      footer={
        <>
          {refusal()}
          <Failure error={deletion.error} />
          <Button label={basics.save} writes busy={saving.isPending} onPress={save} />
        </>
      }
    >
      <TwoPanes aside={aside}>
        {opened.stored && isPast(opened.stored, opened.today) && <Notice text={say.copied} />}
        <Field
          label={say.name}
          placeholder={say.nameExample}
          value={draft.name}
          error={problems.name && describeProblem(problems.name, language)}
          onChangeText={(name) => change({ name })}
        />
        <DateFields
          days={draft.days}
          schedule={{ ...schedule, today }}
          taken={schedule.specialDays.flatMap((each) =>
            each === stored ? [] : each.days.map(({ date }) => date),
          )}
          isMissing={isWrong('days')}
          onChange={(days) => change({ days })}
        />
        <OrderingFields
          draft={draft}
          today={today}
          isWrong={isWrong('ordering')}
          onChange={(ordering) => change({ ordering })}
        />
      </TwoPanes>
      <UnsavedGuard when={draft !== opened.draft && !isDone} />
    </Screen>
  );
}

function LoadedEditor({ specialDaysId }: ScreenProps<'SpecialDays'>): ReactNode {
  const { title } = useText(specialDaysText);
  const { shopId } = useWorkplace();
  const scheduleReading = useSchedule();
  const catalogReading = useCatalog(shopId);
  const [schedule, catalog] = [shownData(scheduleReading), shownData(catalogReading)];
  if (!schedule || !catalog)
    return <PendingScreen title={title} reading={schedule ? catalogReading : scheduleReading} />;
  // A schedule that was kept from another day has no `today`.
  return (
    <Editor
      specialDaysId={specialDaysId}
      schedule={{ ...schedule, today: catalog.today }}
      items={itemsOf(catalog)}
    />
  );
}

export const SpecialDaysScreen = forOwner(specialDaysText, LoadedEditor);
