import type { ApiError } from '@butcher/core/contract/errors';
import { basicText } from '@butcher/core/locales/common/basics';
import { describeError } from '@butcher/core/locales/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAccount } from '../api/session';
import { useLanguage, useText } from '../device/language';
import { goHome } from '../navigation/navigator';
import { Workplace } from '../navigation/workplace';
import { Button } from './Button';
import { useHasCauseGone, useIsReconnected } from './failure-causes';
import { Icon, type Glyph } from './Icon';
import { Stack } from './layout';
import { Notice } from './Notice';
import { SwitchAccount } from './SwitchAccount';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';

const useStyles = themedStyles(({ colors }) => ({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  nextSteps: { width: '100%', maxWidth: 360 },
  medallion: { padding: space.xl, borderRadius: radius.round, backgroundColor: colors.tint },
}));

export function Loading(): ReactNode {
  return (
    <Stack style={useStyles().middle}>
      <ActivityIndicator
        size="large"
        color={useTheme().colors.accent}
        aria-label={useText(basicText).loading}
      />
    </Stack>
  );
}

/** Stands where there is nothing to show. Its children are what to do next. */
export function Empty({
  glyph,
  title,
  text,
  children,
}: {
  glyph: Glyph;
  title: string;
  text?: string;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="l" style={styles.middle}>
      <Stack style={styles.medallion}>
        <Icon glyph={glyph} size={36} />
      </Stack>
      <Text variant="heading" centered>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="muted" centered>
          {text}
        </Text>
      )}
      <Stack style={styles.nextSteps}>{children}</Stack>
    </Stack>
  );
}

function StandingFailure({ error, lasting }: { error: ApiError; lasting?: boolean }): ReactNode {
  const language = useLanguage();
  const say = useText(basicText);
  const isReconnected = useIsReconnected(error);
  const isSignedInAgain = useAccount() !== null && error.code === 'signed_out';
  if (useHasCauseGone(error) && !lasting) return null;
  // The write is still not done, which silence would not say.
  if (isReconnected) return <Notice text={say.reconnected} />;
  if (isSignedInAgain) return <Notice text={say.signedInAgain} />;
  return <Notice tone="bad" isResult text={describeError(error, language)} />;
}

interface FailureProps {
  error: ApiError | null | undefined;
  /** For a write that nobody tapped for, whose refusal must not go while the person types on. */
  lasting?: boolean;
}

/** A failed write, said beside the button that tried it for as long as its cause stands. */
export const Failure = ({ error, lasting }: FailureProps): ReactNode =>
  error && <StandingFailure error={error} lasting={lasting} />;

export interface Reading<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isFetching: boolean;
  refetch: () => unknown;
}

export const isPassing = (error: ApiError): boolean => error.temporary || error.code === 'rate_limited';

/** What was last read stays in sight through a passing failure, but not past a refusal. */
export const shownData = <Data,>({ data, error }: Reading<Data>): Data | undefined =>
  error && !isPassing(error) ? undefined : data;

/** What stands in for data that is not there: a spinner, or the reason with a way on. */
export function Pending({ reading }: { reading: Reading<unknown> }): ReactNode {
  const say = useText(basicText);
  const language = useLanguage();
  const home = use(Workplace) ? 'Counter' : 'Customer';
  const { error } = reading;
  if (!error || reading.isFetching) return <Loading />;
  return (
    <Empty glyph={CircleAlert} title={describeError(error, language)}>
      {error.code === 'not_allowed' && <SwitchAccount />}
      {isPassing(error) ? (
        <Button label={say.retry} onPress={() => void reading.refetch()} />
      ) : (
        <Button label={home === 'Counter' ? say.seeOrders : say.seeShops} onPress={() => goHome(home)} />
      )}
    </Empty>
  );
}

/** For a part of a screen. A whole screen uses `PendingScreen`. */
export function Loaded<Data>({
  reading,
  children,
}: {
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const data = shownData(reading);
  return data === undefined ? <Pending reading={reading} /> : children(data);
}
