import { scaleText } from '@butcher/core/locales/butcher/scale';
import { gramsOf } from '@butcher/core/rules/scale-labels';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';
import { CameraSheet } from '../scanning/CameraSheet';
import { TypingScanner } from '../scanning/TypingScanner';
import { useTicketScan } from '../scanning/use-ticket-scan';
import { SameLabel, TypedWeight, WhichLine } from './LabelQuestions';
import type { WeighedLine } from './scanned-weights';
import { TeachSheet } from './TeachSheet';
import { useLabelScans, type LabelScans, type LabelScansProps } from './use-label-scans';
import { WeightsFromPrices } from './WeightsFromPrices';

interface PartProps {
  scans: LabelScans;
  lines: readonly WeighedLine[];
}

function Problem({ scans: { problem } }: Pick<PartProps, 'scans'>): ReactNode {
  const { problems } = useText(scaleText);
  return problem && <Notice key={problem} tone="bad" isResult text={problems[problem]} />;
}

function LastScan({ scans: { counted, count, undo }, lines }: PartProps): ReactNode {
  const say = useText(scaleText);
  const { weight } = useFormats();
  const entry = lines.find(({ line }) => line.id === counted?.lineId);
  if (!counted || !entry) return null;
  const parts = counted.labels.map(({ grams }) => weight(grams));
  const total = weight(gramsOf(counted.labels));
  const text = say.counted(entry.line.label, parts.length > 1 ? `${parts.join(' + ')} = ${total}` : total);
  return (
    <Notice key={text} tone="good" isResult text={text}>
      <Row wrap gap="none" style={{ columnGap: space.xl }}>
        <Button label={say.undo} look="link" onPress={undo} />
        {parts.length > 1 && (
          <Button label={say.keepLast} look="link" onPress={() => count(counted, 'replace')} />
        )}
      </Row>
    </Notice>
  );
}

function OpenQuestion({ scans, lines, shopId }: PartProps & { shopId: string }): ReactNode {
  const { question, dismiss } = scans;
  if (!question) return null;
  if (question.about === 'layout') {
    const { barcode } = question;
    return (
      <TeachSheet
        shopId={shopId}
        barcode={barcode}
        onTaught={(layout) => scans.readWith(barcode, layout)}
        onClose={dismiss}
      />
    );
  }
  const { label } = question;
  const asked = { label, warning: <Problem scans={scans} />, onClose: dismiss };
  if (question.about === 'line')
    return (
      <WhichLine
        {...asked}
        lines={lines}
        codes={scans.codes}
        onChoose={(lineId) => scans.place({ label, lineId })}
      />
    );
  const entry = lines.find(({ line }) => line.id === question.lineId);
  const HowToCount = question.about === 'same_label' ? SameLabel : TypedWeight;
  return entry && <HowToCount {...asked} entry={entry} onCount={(how) => scans.count(question, how)} />;
}

function Scanning<Line extends WeighedLine>(props: LabelScansProps<Line>): ReactNode {
  const { order, lines } = props;
  const say = useText(scaleText);
  const scans = useLabelScans(props);
  const scan = useTicketScan(scans.scan);
  const [isFilming, setFilming] = useState(false);
  return (
    <Stack gap="s">
      {!scans.question && <Problem scans={scans} />}
      <LastScan scans={scans} lines={lines} />
      {/* Under the result, which scrolls what is above it away. */}
      <Button label={say.scan} look="link" glyph={ScanBarcode} onPress={() => setFilming(true)} />
      <WeightsFromPrices order={order} lines={lines} />
      <TypingScanner onScan={scans.question ? scans.scan : scan} />
      {isFilming && (
        <CameraSheet title={say.scan} hint={say.aim} onScan={scan} onClose={() => setFilming(false)} />
      )}
      <OpenQuestion scans={scans} lines={lines} shopId={order.shop.id} />
    </Stack>
  );
}

/** Fills an order's weights in from the scale's labels, by camera or handheld scanner. */
export function ScaleLabels<Line extends WeighedLine>({ lines, ...props }: LabelScansProps<Line>): ReactNode {
  const weighed = lines.filter(({ line }) => line.pricingMode === 'weight');
  return weighed.length > 0 && <Scanning lines={weighed} {...props} />;
}
