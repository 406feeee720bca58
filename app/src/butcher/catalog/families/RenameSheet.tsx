import { FamilyName } from '@butcher/core/contract/catalog-fields';
import { familyText } from '@butcher/core/locales/butcher/catalog-families';
import { spellingOf } from '@butcher/core/rules/families';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useWrite } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { FormField, useSchemaForm } from '../../../ui/form';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/Sheet';
import { Failure } from '../../../ui/states';

const TypedName = v.object({ name: FamilyName });

interface RenameSheetProps {
  family: string;
  others: string[];
  onClose: () => void;
}

export function RenameSheet({ family, others, onClose }: RenameSheetProps): ReactNode {
  const say = useText(familyText);
  const { shopId } = useWorkplace();
  const form = useSchemaForm(TypedName, { name: family });
  const name = spellingOf(useWatch({ control: form.control, name: 'name' }), others);
  const renaming = useWrite('rename_family', { onSuccess: onClose });
  const rename = form.submit((typed) => renaming.mutate({ shopId, family, ...typed }));
  const merges = others.includes(name);
  return (
    <Sheet title={say.renameNamed(family)} onClose={onClose}>
      {/* A merge cannot be undone, so it takes a tap on the button that names it. */}
      <FormField
        control={form.control}
        name="name"
        label={say.name}
        autoFocus
        onSubmitEditing={merges ? undefined : rename}
      />
      {merges && <Notice tone="warn" text={say.willMerge(family, name)} />}
      {renaming.error?.details.fields ? (
        merges && <Notice tone="bad" text={say.sameProduct} />
      ) : (
        <Failure error={renaming.error} />
      )}
      <Button label={merges ? say.merge : say.rename} writes busy={renaming.isPending} onPress={rename} />
    </Sheet>
  );
}
