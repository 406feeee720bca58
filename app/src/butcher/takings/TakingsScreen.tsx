import { daysIn, LONGEST_SPAN_DAYS, Period, type Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkplace } from '../../navigation/workplace';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded, shownData } from '../../ui/states';
import { forOwner } from '../shop/for-owner';
import { ExportTakings } from './ExportTakings';
import { Figures, hasMovements } from './Figures';
import { PeriodChoice } from './PeriodChoice';

/** The period is in the address, so that a reload or a bookmark keeps it. */
const viewOf = (period: Period): string =>
  typeof period === 'string' ? period : `${period.firstDate}_${period.lastDate}`;

/** This month stands in for a period that cannot be shown. */
function periodOf(view = 'month'): { period: Period; problem?: 'unreadable' | 'tooLong' } {
  const dates = view.split('_').sort();
  const [firstDate, lastDate] = dates;
  const { success, output } = v.safeParse(Period, dates.length === 2 ? { firstDate, lastDate } : view);
  if (!success) return { period: 'month', problem: 'unreadable' };
  const isTooLong = typeof output === 'object' && daysIn(output) > LONGEST_SPAN_DAYS;
  return isTooLong ? { period: 'month', problem: 'tooLong' } : { period: output };
}

function ShopTakings({ view }: ScreenProps<'Takings'>): ReactNode {
  const say = useText(takingsText);
  const { shopId } = useWorkplace();
  const navigation = useNavigation();
  const { period, problem } = periodOf(view);
  const choose = (chosen: Period): void =>
    navigation.dispatch(CommonActions.setParams({ view: viewOf(chosen) }));
  const reading = useRead('get_takings', { shopId, period }, { live: true });
  const shown = shownData(reading);
  // The choices hold still while another period loads, and while `today` is blank after midnight.
  const [lastDated, setLastDated] = useState<Takings>();
  if (shown?.today && shown !== lastDated) setLastDated(shown);
  return (
    <Screen
      title={say.title}
      wide
      footer={
        shown &&
        hasMovements(shown) && (
          <ExportTakings shopId={shopId} period={{ firstDate: shown.firstDate, lastDate: shown.lastDate }} />
        )
      }
    >
      <PeriodChoice value={period} past={lastDated} onChange={choose} />
      {problem && <Notice tone="warn" text={say.badLink[problem]} />}
      <Loaded reading={reading}>{(takings) => <Figures takings={takings} />}</Loaded>
    </Screen>
  );
}

export const TakingsScreen = forOwner(takingsText, ShopTakings);
