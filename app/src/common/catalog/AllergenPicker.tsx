import { catalogText } from '@butcher/core/locales/common/catalog';
import { capitalize } from '@butcher/core/locales/formats';
import { toggleAllergen } from '@butcher/core/rules/allergens';
import { ALLERGENS, type Allergen } from '@butcher/core/rules/catalog';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface AllergenPickerProps {
  /** An empty list says "none"; null says "not stated". */
  value: Allergen[] | null;
  onChange: (value: Allergen[] | null) => void;
}

/** "None" is a promise to the customer, so it is only ever ticked by hand. */
export function AllergenPicker({ value, onChange }: AllergenPickerProps): ReactNode {
  const say = useText(catalogText);
  const isNone = value?.length === 0;

  return (
    <Stack gap="xs" role="group" aria-label={say.allergensLabel}>
      <Text variant="label">{value ? say.allergensLabel : say.containing(say.allergensNotStated)}</Text>
      <Row wrap gap="s">
        <Chip
          role="checkbox"
          label={capitalize(say.noAllergens)}
          chosen={isNone}
          onPress={() => onChange(isNone ? null : [])}
        />
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={capitalize(say.allergens[allergen])}
            chosen={value?.includes(allergen) ?? false}
            onPress={() => onChange(toggleAllergen(value, allergen))}
          />
        ))}
      </Row>
    </Stack>
  );
}
