import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { sharedStatement } from '@butcher/core/rules/allergens';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { Heading } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import type { Group } from '../entries';
import { AllergenRow, type RowProps } from './AllergenRows';
import type { Statements } from './use-statements';

const useStyles = themedStyles(({ colors, target }) => ({
  title: {
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.paper,
  },
  rest: { minHeight: target + 2 * space.m, paddingVertical: space.m },
}));

interface FamilyProps {
  family: Group;
  statements: Statements;
}

/** On a phone it stays at the top, where it covers the one before: all have the same height. */
export function FamilyTitle({ family }: Pick<FamilyProps, 'family'>): ReactNode {
  return (
    <View style={useStyles().title}>
      <Heading numberOfLines={1}>{family.title}</Heading>
    </View>
  );
}

export function FamilyTicks({
  family,
  statements,
  ...fold
}: FamilyProps & Pick<RowProps, 'isOpen' | 'onFold'>): ReactNode {
  const say = useText(allergenGridText);
  return (
    <AllergenRow
      {...fold}
      name={say.wholeFamily(family.title)}
      hint={say.atOnce(family.entries.length)}
      statement={sharedStatement(family.entries.map(statements.shownFor))}
      onState={(shared) => statements.stateForFamily(family, shared)}
    />
  );
}

/** It comes once the family has been read, and settles what is left as it is shown, so it never wipes a tick. */
export function NoneForTheRest({ family, statements }: FamilyProps): ReactNode {
  const { shownFor, isPartial, isLeft, state, settle } = statements;
  const say = useText(allergenGridText);
  const styles = useStyles();
  const left = family.entries.filter(isLeft);
  const none = left.length === family.entries.length ? say.noneForAll : say.noneForRest(left.length);
  const newlyNone = family.entries.filter((entry) => !entry.allergens && shownFor(entry)?.length === 0);
  return (
    <Row wrap role="group" aria-label={family.title} style={styles.rest}>
      {left.length > 0 && (
        <Button
          label={left.some(isPartial) ? say.nothingElse(left.length) : none}
          look="outline"
          glyph={CheckCheck}
          onPress={() => settle(left)}
        />
      )}
      {left.length === 0 && newlyNone.length > 0 && (
        <Button label={say.undoNone} look="quiet" glyph={Undo} onPress={() => state(newlyNone, null)} />
      )}
    </Row>
  );
}
