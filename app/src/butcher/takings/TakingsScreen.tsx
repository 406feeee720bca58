import type { Period, Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Screen } from '../../ui/Screen';
import { Loaded, shownData } from '../../ui/states';
import { forOwner } from '../shop/for-owner';
import { ExportButton } from './ExportButton';
import { Figures, hasMovements } from './Figures';
import { PeriodChoice } from './PeriodChoice';

function ShopTakings(): ReactNode {
  const say = useText(takingsText);
  const { shopId } = useWorkplace();
  const [period, setPeriod] = useState<Period>('month');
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
          <ExportButton shopId={shopId} period={{ firstDate: shown.firstDate, lastDate: shown.lastDate }} />
        )
      }
    >
      <PeriodChoice value={period} past={lastDated} onChange={setPeriod} />
      <Loaded reading={reading}>{(takings) => <Figures takings={takings} />}</Loaded>
    </Screen>
  );
}

export const TakingsScreen = forOwner('Takings', ShopTakings);
