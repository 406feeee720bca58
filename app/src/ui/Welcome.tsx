import type { Drawing } from '@butcher/core/look/drawings';
import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Picture } from './Picture';
import { Text } from './Text';
import { useTextWidth } from './text-width';

/** Opens a screen by saying what it is for. */
export function Welcome({
  drawing,
  title,
  text,
}: {
  drawing?: Drawing;
  title: string;
  text: string;
}): ReactNode {
  const textWidth = useTextWidth();
  return (
    <Row wrap>
      {drawing && <Picture photoUrl={null} drawing={drawing} size={72} />}
      <Stack gap="none" basis={textWidth(180)}>
        <Text variant="heading" color="accent">
          {title}
        </Text>
        <Text variant="detail">{text}</Text>
      </Stack>
    </Row>
  );
}
