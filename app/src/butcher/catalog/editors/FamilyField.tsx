import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { matcherFor } from '@butcher/core/rules/search';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Chip } from '../../../ui/Choices';
import { FormField } from '../../../ui/form';
import { Row, Stack } from '../../../ui/layout';
import { useCatalog } from '../use-catalog';
import type { TypedProduct } from './typed-product';

/** Any word makes a family. Those that the shop has are one tap away, until one is chosen. */
export function FamilyField(): ReactNode {
  const say = useText(catalogEditorText);
  const { control, setValue } = useFormContext<TypedProduct>();
  const typed = useWatch({ control, name: 'family' }) ?? '';
  const families = useCatalog(useWorkplace().shopId).data?.families ?? [];
  const offered = families.includes(typed) ? [] : families.filter(matcherFor(typed));
  return (
    <Stack gap="s">
      <FormField
        control={control}
        name="family"
        label={say.family}
        hint={families.length === 0 ? say.familyHint : undefined}
      />
      {offered.length > 0 && (
        <Row wrap gap="s">
          {offered.map((family) => (
            <Chip
              key={family}
              label={family}
              onPress={() => setValue('family', family, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
