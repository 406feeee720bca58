import { blockingText } from '@butcher/core/locales/butcher/blocking';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Failure } from '../../ui/states';
import { showToast } from '../../ui/toasts';

interface UnblockButtonProps {
  shopId: string;
  blockId: string;
  name: string;
}

export function UnblockButton({ name, ...block }: UnblockButtonProps): ReactNode {
  const say = useText(blockingText);
  const unblock = useWrite('unblock_customer', { onSuccess: () => showToast(say.unblocked) });
  return (
    <>
      <Button
        label={say.unblock}
        aria-label={`${say.unblock} ${name}`}
        look="outline"
        writes
        busy={unblock.isPending}
        onPress={() => unblock.mutate(block)}
      />
      <Failure error={unblock.error} />
    </>
  );
}
