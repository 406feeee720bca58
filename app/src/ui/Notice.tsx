import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../device/announce';
import { Icon, LineIcon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { useRevealed } from './Scroller';
import { Text } from './Text';
import { radius, space, TONES, useTheme, type Tone } from './theme';

const GLYPHS: Record<Tone, Glyph> = { neutral: Info, good: CircleCheck, warn: CircleAlert, bad: CircleAlert };

const styles = StyleSheet.create({
  notice: { padding: space.m, borderRadius: radius.control },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: 6,
  },
});

interface NoticeProps {
  text: string;
  tone?: Tone;
  glyph?: Glyph;
}

/** A sentence set apart. Its children are what can be done about it. */
export function Notice({
  text,
  tone = 'neutral',
  glyph = GLYPHS[tone],
  isResult = false,
  children,
}: NoticeProps & {
  /** It answers an action, and so is scrolled into view. */
  isResult?: boolean;
  children?: ReactNode;
}): ReactNode {
  const { ink, ground } = TONES[tone];
  const backgroundColor = useTheme().colors[ground];
  const revealed = useRevealed();
  useAnnouncement(tone === 'bad' || isResult ? text : undefined);
  return (
    <Stack gap="s" style={[styles.notice, { backgroundColor }]} {...(isResult && revealed)}>
      <Row gap="s" top role={tone === 'bad' ? 'alert' : undefined}>
        <LineIcon glyph={glyph} color={ink} />
        <Text variant="detail" color={ink}>
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}

export function Badge({ text, tone = 'neutral', glyph }: NoticeProps): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().colors[ground] }]}>
      {glyph && <Icon glyph={glyph} color={ink} size={18} />}
      <Text variant="label" color={ink}>
        {text}
      </Text>
    </Row>
  );
}
