import { boardText } from '@butcher/core/locales/board';
import type { ReactNode } from 'react';
import { useRead } from '../../api/hooks';
import { useText } from '../../device/language';
import { useWorkplace } from '../../navigation/workplace';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { Columns } from './Columns';

export function BoardScreen(): ReactNode {
  const say = useText(boardText);
  const { shopId } = useWorkplace();
  const reading = useRead('get_board', { shopId }, { live: true, kept: true });
  return (
    <Screen title={say.title} wide scrolls={false}>
      <Stack fill style={{ paddingHorizontal: space.l }}>
        <Loaded reading={reading}>{(board) => <Columns board={board} />}</Loaded>
      </Stack>
    </Screen>
  );
}
