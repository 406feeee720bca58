import { takingsText } from '@butcher/core/locales/takings';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded, shownData } from '../../ui/states';
import { ExportButton } from './ExportButton';
import { Figures } from './Figures';
import { PeriodChoice } from './PeriodChoice';

function OwnersTakings({ shopId }: { shopId: string }): ReactNode {
  const say = useText(takingsText);
  const [period, setPeriod] = useState('month');
  const reading = useRead('get_takings', { shopId, period });
  // From the first period shown, so that the choices hold still while another loads.
  const earlierMonths = useRead('get_takings', { shopId, period: 'month' }).data?.earlierMonths ?? [];
  const hasMovements = Boolean(shownData(reading)?.rates.length);
  return (
    <Screen title={say.title} wide footer={hasMovements && <ExportButton shopId={shopId} period={period} />}>
      <PeriodChoice value={period} earlierMonths={earlierMonths} onChange={setPeriod} />
      <Loaded reading={reading}>{(takings) => <Figures takings={takings} />}</Loaded>
    </Screen>
  );
}

export function TakingsScreen(): ReactNode {
  const say = useText(takingsText);
  const { shopId, role } = useWorkplace();
  if (role === 'owner') return <OwnersTakings shopId={shopId} />;
  return (
    <Screen title={say.title}>
      <Empty glyph={Lock} title={say.ownerOnly} />
    </Screen>
  );
}
