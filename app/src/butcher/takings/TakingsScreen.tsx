import { Period, type Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkplace } from '../../navigation/workplace';
import { Screen } from '../../ui/Screen';
import { Loaded, shownData } from '../../ui/states';
import { forOwner } from '../shop/for-owner';
import { ExportTakings } from './ExportTakings';
import { Figures, hasMovements } from './Figures';
import { PeriodChoice } from './PeriodChoice';

/** The period is in the address, so that a reload or a bookmark keeps it. */
const viewOf = (period: Period): string =>
  typeof period === 'string' ? period : `${period.firstDate}_${period.lastDate}`;

function periodOf(view = ''): Period {
  const [firstDate, lastDate] = view.split('_');
  return v.parse(v.fallback(Period, 'month'), lastDate ? { firstDate, lastDate } : view);
}

function ShopTakings({ view }: ScreenProps<'Takings'>): ReactNode {
  const say = useText(takingsText);
  const { shopId } = useWorkplace();
  const navigation = useNavigation();
  const period = periodOf(view);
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
      <Loaded reading={reading}>{(takings) => <Figures takings={takings} />}</Loaded>
    </Screen>
  );
}

export const TakingsScreen = forOwner(takingsText, ShopTakings);
