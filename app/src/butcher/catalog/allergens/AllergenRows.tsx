import { catalogText } from '@butcher/core/locales/common/catalog';
import { capitalize } from '@butcher/core/locales/formats';
import { toggleAllergen, type Statement } from '@butcher/core/rules/allergens';
import { ALLERGENS } from '@butcher/core/rules/catalog';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AllergenPicker } from '../../../common/catalog/AllergenPicker';
import { useText } from '../../../device/language';
import { Fold } from '../../../ui/Fold';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { space, themedStyles } from '../../../ui/theme';
import { useAllergenLayout } from './use-allergen-layout';

const useStyles = themedStyles(({ colors }) => ({
  row: { alignItems: 'stretch', borderBottomWidth: 1, borderColor: colors.line },
  titles: { backgroundColor: colors.paper },
  name: { width: '24%', justifyContent: 'center', paddingRight: space.s },
  corner: { justifyContent: 'space-between', paddingVertical: space.s },
  above: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.m,
    // Far nearer its own ticks than those of the product before.
    paddingTop: space.l,
  },
  band: { width: '100%', flexDirection: 'row-reverse', alignItems: 'center', gap: space.l },
  half: { flex: 1 },
  columns: { flexGrow: 1, flexBasis: '76%', alignItems: 'stretch' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  shaded: { backgroundColor: colors.tint },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  upright: { flexShrink: 0, paddingLeft: space.s, transform: [{ rotate: '-90deg' }] },
  picker: { paddingBottom: space.m },
}));

const COLUMNS = ['none', ...ALLERGENS] as const;
type Column = (typeof COLUMNS)[number];

function useColumnTitle(): (column: Column) => string {
  const say = useText(catalogText);
  return (column) => capitalize(column === 'none' ? say.noAllergens : say.allergens[column]);
}

/** Its children stand over the names, and so does the family whose title has gone under it. */
export function GridTitles({ family, children }: { family: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const titleOf = useColumnTitle();
  const length = useTextWidth()(140);
  const isAbove = useAllergenLayout() === 'namesAbove';
  return (
    <Row gap="none" wrap={isAbove} style={[styles.row, styles.titles]}>
      <View style={isAbove ? styles.band : [styles.name, styles.corner]}>
        <Stack fill={isAbove}>{children}</Stack>
        <Text aria-hidden variant="heading" numberOfLines={1} style={isAbove && styles.half}>
          {family}
        </Text>
      </View>
      <Row gap="none" style={styles.columns}>
        {COLUMNS.map((column, index) => (
          <View
            key={column}
            aria-hidden
            style={[styles.cell, index % 2 === 0 && styles.shaded, { height: length }]}
          >
            <Text variant="label" style={[styles.upright, { width: length }]}>
              {titleOf(column)}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

export interface RowProps {
  name: string;
  /** Stands where a product would be called "not stated". */
  hint?: string;
  statement: Statement;
  /** Why the statement is not what customers read. */
  caveat?: string;
  onState: (statement: Statement) => void;
  /** Only a phone's rows fold. */
  isOpen: boolean;
  onFold: (isOpen: boolean) => void;
}

/** On a tablet: a tick for "none", and one for each of the fourteen. */
function GridRow({ name, hint, statement, caveat, onState }: RowProps): ReactNode {
  const styles = useStyles();
  const titleOf = useColumnTitle();
  const { allergensNotStated } = useText(catalogText);
  const isNone = statement?.length === 0;
  const toggleNone = isNone ? null : [];
  const isAbove = useAllergenLayout() === 'namesAbove';
  return (
    <Row gap="none" wrap={isAbove} role="group" aria-label={name} style={styles.row}>
      <View style={isAbove ? styles.above : styles.name}>
        <Text variant="label">{name}</Text>
        {(!statement || caveat !== undefined) && (
          <Text variant="detail" color={hint ? 'muted' : 'warn'}>
            {hint ?? caveat ?? capitalize(allergensNotStated)}
          </Text>
        )}
      </View>
      <Row gap="none" style={styles.columns}>
        {COLUMNS.map((column, index) => {
          const isTicked = column === 'none' ? isNone : (statement?.includes(column) ?? false);
          return (
            <Tappable
              key={column}
              role="checkbox"
              aria-label={titleOf(column)}
              aria-checked={isTicked}
              style={[styles.cell, index % 2 === 0 && styles.shaded]}
              onPress={() => onState(column === 'none' ? toggleNone : toggleAllergen(statement, column))}
            >
              <View style={[styles.box, isTicked && styles.ticked]}>
                {isTicked && <Icon glyph={Check} color="onAccent" />}
              </View>
            </Tappable>
          );
        })}
      </Row>
    </Row>
  );
}

/** On a phone, where fifteen columns do not fit: what is stated, which unfolds into the ticks. */
function FoldedRow({ name, hint, statement, caveat, onState, isOpen, onFold }: RowProps): ReactNode {
  const styles = useStyles();
  const say = useText(catalogText);
  const listed =
    statement?.map((allergen) => say.allergens[allergen]).join(', ') ?? hint ?? say.allergensNotStated;
  return (
    <Stack gap="none" role="group" aria-label={name} style={styles.row}>
      <Fold
        summary={
          <>
            <Text variant="strong">{name}</Text>
            <Text variant="detail" color={(statement ?? hint) && !caveat ? 'muted' : 'warn'}>
              {capitalize(listed || say.noAllergens)}
              {caveat !== undefined && ` · ${caveat}`}
            </Text>
          </>
        }
        isOpen={isOpen}
        onChange={onFold}
      >
        <View style={styles.picker}>
          <AllergenPicker value={statement} onChange={onState} />
        </View>
      </Fold>
    </Stack>
  );
}

export function AllergenRow(row: RowProps): ReactNode {
  return useAllergenLayout() === 'folded' ? <FoldedRow {...row} /> : <GridRow {...row} />;
}
