import { describeReceipt, receiptText, type ReceiptRow } from '@butcher/core/locales/common/receipt';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useLanguage, useText } from '../../device/language';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row, Ruled, Stack } from '../../ui/layout';
import { printPage } from '../../ui/other-apps';
import { PendingScreen, Screen } from '../../ui/Screen';
import { shownData } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { receiptPage } from './receipt-page';

function Entry({ label, detail, amount, isTotal }: ReceiptRow & { isTotal?: boolean }): ReactNode {
  return (
    <Stack gap="none">
      <Row wrap gap="s" top={!isTotal}>
        <Stack basis={180}>
          <Text variant="strong">{label}</Text>
        </Stack>
        <Text variant={isTotal ? 'figure' : 'strong'} style={{ marginLeft: 'auto' }}>
          {amount}
        </Text>
      </Row>
      {detail !== undefined && <Text variant="detail">{detail}</Text>}
    </Stack>
  );
}

const entriesOf = (rows: ReceiptRow[]): ReactNode => rows.map((row, index) => <Entry key={index} {...row} />);

export function ReceiptScreen({ receiptId }: ScreenProps<'Receipt'>): ReactNode {
  const say = useText(receiptText);
  const language = useLanguage();
  const reading = useRead('get_receipt', { receiptId }, { kept: true });
  const issued = shownData(reading);
  if (!issued) return <PendingScreen title={say.untitled} reading={reading} />;

  const receipt = describeReceipt(issued, language);
  const print = (): void => void printPage(receiptPage(receipt, language), language);
  return (
    <Screen title={receipt.title} footer={<Button label={say.print} glyph={Printer} onPress={print} />}>
      {/* Focusable, so that a long receipt can be scrolled from the keyboard. */}
      <Card role="article" tabIndex={0}>
        <Ruled>
          <Stack gap="xs">
            <Heading>{receipt.shopName}</Heading>
            <Text variant="detail">{receipt.seller.join('\n')}</Text>
          </Stack>
          <Text>{receipt.references.join('\n')}</Text>
          {receipt.goods.length > 0 && <Stack>{entriesOf(receipt.goods)}</Stack>}
          <Entry {...receipt.total} isTotal />
          <Stack gap="s">
            <Heading level={3} variant="label" color="muted">
              {receipt.vatTitle}
            </Heading>
            {entriesOf(receipt.vat)}
          </Stack>
        </Ruled>
      </Card>
    </Screen>
  );
}
