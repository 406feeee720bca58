import { memo, type ReactNode } from 'react';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';
import { ChatPhoto } from './ChatPhoto';
import type { Outgoing } from './outbox';
import { Refusal } from './Refusal';

const PHOTO_SIZE = 220;

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingTop: space.s },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: space.xs, backgroundColor: colors.card },
  ours: { alignSelf: 'flex-end', borderBottomRightRadius: space.xs, backgroundColor: colors.tint },
  aroundPhoto: { width: PHOTO_SIZE + 2 * space.m },
  footnote: { textAlign: 'right' },
}));

/** Plain values, so that a new message redraws no other. */
export interface BubbleProps extends Pick<Outgoing, 'id' | 'body' | 'imageUrl' | 'refusal'> {
  isOurs: boolean;
  /** Given for the first message of a day. */
  day: string | null;
  /** Given for the first of several messages from one writer. */
  author: string | null;
  /** Its time, and how far it has got. */
  footnote: string;
}

export const Bubble = memo(function Bubble(props: BubbleProps): ReactNode {
  const { id, body, imageUrl, refusal, isOurs, day, author, footnote } = props;
  const styles = useStyles();
  return (
    <Stack gap="s" style={styles.row}>
      {day !== null && (
        <Text variant="label" color="muted" centered>
          {day}
        </Text>
      )}
      <Stack
        role="article"
        gap="xs"
        style={[styles.bubble, isOurs ? styles.ours : styles.theirs, imageUrl !== null && styles.aroundPhoto]}
      >
        {author !== null && (
          <Text variant="label" color="accent" numberOfLines={1}>
            {author}
          </Text>
        )}
        {imageUrl !== null && <ChatPhoto imageUrl={imageUrl} size={PHOTO_SIZE} />}
        {body !== '' && <Text selectable>{body}</Text>}
        <Text variant="detail" style={styles.footnote}>
          {footnote}
        </Text>
      </Stack>
      {refusal && <Refusal id={id} refusal={refusal} />}
    </Stack>
  );
});
