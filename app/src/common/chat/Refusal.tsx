import { ApiError } from '@butcher/core/contract/errors';
import { basicText } from '@butcher/core/locales/common/basics';
import { chatText } from '@butcher/core/locales/common/chat';
import { describeError } from '@butcher/core/locales/errors';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { dequeue, setRefusal, type Outgoing } from './outbox';

/** Why a message was not sent, with what its writer can do about it. */
export function Refusal({
  id,
  refusal,
}: {
  id: string;
  refusal: NonNullable<Outgoing['refusal']>;
}): ReactNode {
  const { discard } = useText(chatText);
  const { retry } = useText(basicText);
  const isFinal = refusal.code === 'chat_closed' || refusal.code === 'limit_reached';
  return (
    <Notice tone="bad" text={describeError(new ApiError(refusal.code, refusal), useLanguage())}>
      <Row wrap>
        {!isFinal && <Button label={retry} look="outline" onPress={() => void setRefusal(id, null)} />}
        <ConfirmButton
          label={discard.confirm}
          look="danger"
          question={discard}
          writes={false}
          onPress={() => void dequeue(id)}
        />
      </Row>
    </Notice>
  );
}
