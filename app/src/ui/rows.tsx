import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats } from '../device/language';
import { Icon, LineIcon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTextWidth } from './text-width';

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' } });

export function AmountRow({
  label,
  cents,
  isTotal = false,
}: {
  label: string;
  cents: number;
  isTotal?: boolean;
}): ReactNode {
  return (
    <Row wrap gap="s">
      <Stack basis={useTextWidth()(95)}>
        <Text variant={isTotal ? 'strong' : 'body'}>{label}</Text>
      </Stack>
      <Text variant={isTotal ? 'figure' : 'body'} style={styles.amount}>
        {useFormats().euros(cents)}
      </Text>
    </Row>
  );
}

interface FactProps {
  glyph: Glyph;
  text: string;
  strong?: boolean;
  struck?: boolean;
}

/** A fact with its icon: an address, a time. */
export function Fact({ glyph, text, strong = false, struck }: FactProps): ReactNode {
  return (
    <Row gap="s" top>
      <LineIcon glyph={glyph} color={strong ? 'accent' : 'muted'} size={strong ? 22 : 20} />
      <Text variant={strong ? 'strong' : 'detail'} struck={struck}>
        {text}
      </Text>
    </Row>
  );
}

interface LinkRowProps {
  glyph: Glyph;
  label: string;
  detail?: string;
  onPress: () => void;
  /** Shown before the chevron: a badge, say. */
  children?: ReactNode;
}

/** A row that leads to another screen. */
export function LinkRow({ glyph, label, detail, onPress, children }: LinkRowProps): ReactNode {
  return (
    <Tappable onPress={onPress}>
      <Row>
        <Icon glyph={glyph} />
        <Stack gap="none" fill>
          <Text variant="strong">{label}</Text>
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </Stack>
        {children}
        <Icon glyph={ChevronRight} color="muted" />
      </Row>
    </Tappable>
  );
}
