import { handoverText } from '@butcher/core/locales/common/handover';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connection';
import { useRead, useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Card } from '../../ui/layout';
import { Failure } from '../../ui/states';
import { Toggle } from '../../ui/Toggle';

export function HandoverSwitch(): ReactNode {
  const say = useText(handoverText);
  const isOnline = useIsOnline();
  const { shopId } = useWorkplace();
  const { data: rule } = useRead('get_handover_rule', { shopId }, { live: true });
  const setting = useWrite('set_handover_rule');
  if (!rule) return null;
  return (
    <Card>
      <Toggle
        label={say.rule}
        detail={say.ruleDetail}
        value={rule.handsOverWithoutCode}
        disabled={!isOnline || setting.isPending}
        onChange={(handsOverWithoutCode) => setting.mutate({ shopId, handsOverWithoutCode })}
      />
      <Failure error={setting.error} />
    </Card>
  );
}
