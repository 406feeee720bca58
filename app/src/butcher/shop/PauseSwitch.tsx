import { shopHomeText } from '@butcher/core/locales/butcher/shop-home';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connection';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Toggle } from '../../ui/Toggle';

export function PauseSwitch({ paused }: { paused: boolean }): ReactNode {
  const say = useText(shopHomeText);
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const pause = useWrite('pause_shop');
  return (
    <Card>
      <Toggle
        label={say.pause}
        detail={say.pauseDetail}
        value={paused}
        disabled={!isOnline || pause.isPending}
        onChange={(wanted) => pause.mutate({ shopId, paused: wanted })}
      />
      <Failure error={pause.error} />
    </Card>
  );
}
