import { ringText } from '@butcher/core/locales/butcher/ring';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../api/session';
import { PushPermissionNotice } from '../../common/notifications/PushPermissionNotice';
import { chime } from '../../device/chime';
import { useText } from '../../device/language';
import { push, useIsPushAllowed, type Push } from '../../device/push';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

const SECONDS_TO_LOCK = 5;

function LockedTest({ ringLater }: Pick<Push, 'ringLater'>): ReactNode {
  const say = useText(ringText);
  const isWanted = useAccount()?.pushEnabled;
  const isAllowed = useIsPushAllowed();
  const trial = useMutation({ mutationFn: () => ringLater(say.sample, SECONDS_TO_LOCK) });
  if (!isWanted) return <Notice tone="warn" text={say.turnedOff} />;
  if (!isAllowed) return <PushPermissionNotice />;
  return (
    <>
      <Text>{say.locked}</Text>
      <Button label={say.tryLocked} look="outline" onPress={trial.mutate} />
      {trial.isSuccess && <Notice isResult text={say.lockNow(SECONDS_TO_LOCK)} />}
      {trial.isError && <Notice tone="bad" isResult text={say.failed} />}
    </>
  );
}

/** Lets a shop hear, before it matters, whether this device rings for a new order. */
export function RingTest(): ReactNode {
  const say = useText(ringText);
  const [isOpen, setOpen] = useState(false);

  function ring(): void {
    setOpen(true);
    void chime();
  }

  return (
    <>
      <LinkRow glyph={BellRing} label={say.title} onPress={ring} />
      {isOpen && (
        <Sheet title={say.title} onClose={() => setOpen(false)}>
          <Text>{say.inFront}</Text>
          <Button label={say.again} look="outline" glyph={BellRing} onPress={ring} />
          {push ? <LockedTest ringLater={push.ringLater} /> : <Text variant="detail">{say.inBrowser}</Text>}
        </Sheet>
      )}
    </>
  );
}
