import type { OutputOf } from '@butcher/core/contract/operations';
import { basicText } from '@butcher/core/locales/common/basics';
import { savedCardsText } from '@butcher/core/locales/common/saved-cards';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRead, useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/confirm';
import { Card, Row, Rule, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Failure } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';

function CardRow({ card }: { card: OutputOf<'list_saved_cards'>['cards'][number] }): ReactNode {
  const say = useText(savedCardsText);
  const { cardId, shopId, shopName } = card;
  const removal = useWrite('remove_saved_card', { onSuccess: () => showToast(say.removed) });
  const navigation = useNavigation();
  const { seeOrder } = useText(basicText);
  const orderId = removal.error?.details.orderId;
  const name = `${card.brand} ••••\u00a0${card.lastFour}`;
  return (
    <>
      <Rule />
      <Row wrap gap="s">
        <Stack gap="none" basis={180}>
          <Text variant="strong">{shopName}</Text>
          <Text>{name}</Text>
          <Text variant="detail">{say.expires(card.expiry)}</Text>
        </Stack>
        <ConfirmButton
          label={say.remove}
          aria-label={`${say.remove} (${name}, ${shopName})`}
          look="danger"
          question={say.question(name, shopName)}
          busy={removal.isPending}
          onPress={() => removal.mutate({ shopId, cardId })}
        />
      </Row>
      <Failure error={removal.error} />
      {orderId !== undefined && (
        <Button label={seeOrder} look="outline" onPress={() => navigation.navigate('Order', { orderId })} />
      )}
    </>
  );
}

/** Nothing for somebody who has saved none. */
export function SavedCards(): ReactNode {
  const say = useText(savedCardsText);
  const { retry } = useText(basicText);
  const { data, error, refetch } = useRead('list_saved_cards', {});
  if (!data && error?.code === 'gateway_unavailable') {
    return (
      <Notice tone="warn" text={say.notListed}>
        <Button label={retry} look="link" onPress={() => void refetch()} />
      </Notice>
    );
  }
  if (!data?.cards.length) return null;
  return (
    <Card>
      <Heading>{say.title}</Heading>
      {data.cards.map((card) => (
        <CardRow key={`${card.shopId} ${card.cardId}`} card={card} />
      ))}
    </Card>
  );
}
