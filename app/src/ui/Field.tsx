import {
  useId,
  useLayoutEffect,
  useReducer,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { TextInput } from 'react-native';
import { useAnnouncement } from '../device/announce';
import { noteCorrection } from './failure-causes';
import { habitsOf } from './field-habits';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, useTheme } from './theme';
import { textSize } from './typeface';

const useStyles = themedStyles(({ colors, target }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: Math.max(target, 52),
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.ink,
    fontSize: textSize(18),
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  // Phones grow a multiline field by themselves; browsers have to be told.
  growing: { maxHeight: 148, paddingVertical: 14, fieldSizing: 'content' },
  large: {
    paddingVertical: space.s,
    fontSize: textSize(28),
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  wrong: { borderWidth: 2, borderColor: colors.bad },
  afterGlyph: { paddingLeft: 44 },
  glyph: { position: 'absolute', left: space.m, pointerEvents: 'none' },
}));

export type FieldHandle = ComponentRef<typeof TextInput>;

export interface FieldProps extends ComponentProps<typeof TextInput> {
  label: string;
  /** For a field that its surroundings explain. A screen reader still gets the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shown after it: "€", "g". */
  unit?: string;
  glyph?: Glyph;
  /** For codes and weights. */
  large?: boolean;
  /** Starts at one line and grows with its text. */
  growing?: boolean;
}

/**
 * In a browser, `TextInput` puts its caret back in an effect when it mounts. On a slow device the first key
 * comes sooner, and "3998" reads "9983". Rendering again at once makes that effect run before any key.
 */
function useReadyForFirstKey(autoFocus: boolean | undefined): void {
  const [, renderAgain] = useReducer(() => true, false);
  useLayoutEffect(() => {
    if (autoFocus) renderAgain();
  }, [autoFocus]);
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  unit,
  glyph,
  large,
  growing,
  ...props
}: FieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const helpId = useId();
  const help = error ?? hint;
  useAnnouncement(error);
  useReadyForFirstKey(props.autoFocus);
  return (
    <Stack gap="xs">
      {!hideLabel && <Text variant="label">{label}</Text>}
      <Row gap="s">
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={help && helpId}
          multiline={growing}
          placeholderTextColor={colors.muted}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            growing && styles.growing,
            large && styles.large,
            glyph && styles.afterGlyph,
            error !== undefined && styles.wrong,
          ]}
          // iOS's number pads have no return key to close or submit them.
          inputAccessoryViewButtonLabel="OK"
          onChange={noteCorrection}
          {...props}
          {...habitsOf(props)}
        />
        {glyph && (
          <Stack style={styles.glyph}>
            <Icon glyph={glyph} color="muted" />
          </Stack>
        )}
        {unit !== undefined && <Text variant="strong">{unit}</Text>}
      </Row>
      {help !== undefined && (
        <Text
          id={helpId}
          variant={error ? 'label' : 'detail'}
          color={error ? 'bad' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {help}
        </Text>
      )}
    </Stack>
  );
}
