import type { Period } from '@butcher/core/contract/receipts';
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
  // From the first period shown, so that the choices hold still while another loads.
  const first = useRead('get_takings', { shopId, period: 'month' }).data;
  const shown = shownData(reading);
  return (
    <Screen
      title={say.title}
      wide
      footer={shown && hasMovements(shown) && <ExportButton shopId={shopId} period={period} />}
    >
      <PeriodChoice value={period} past={shown ?? first} onChange={setPeriod} />
      <Loaded reading={reading}>{(takings) => <Figures takings={takings} />}</Loaded>
    </Screen>
  );
}

export const TakingsScreen = forOwner('Takings', ShopTakings);
