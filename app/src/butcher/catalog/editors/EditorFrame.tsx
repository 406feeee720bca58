import type { ItemRef } from '@butcher/core/contract/catalog-editing';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { basicText } from '@butcher/core/locales/common/basics';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useWrite, type Write } from '../../../api/hooks';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { ConfirmButton, UnsavedGuard } from '../../../ui/confirm';
import { TwoPanes } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Failure } from '../../../ui/states';
import { showToast } from '../../../ui/toasts';
import { useReturnToCatalog } from '../use-return-to-catalog';
import { SharedFields } from './SharedFields';

interface EditorFrameProps {
  item: ItemRef;
  /** Undefined until the item exists. */
  savedName: string | undefined;
  saving: Write<'save_product'> | Write<'save_box'>;
  onSave: () => void;
  children: ReactNode;
}

/** What both editors have around their own fields. It goes inside the editor's `FormProvider`. */
export function EditorFrame({ item, savedName, saving, onSave, children }: EditorFrameProps): ReactNode {
  const say = useText(catalogEditorText);
  const { save } = useText(basicText);
  const { isDirty, errors } = useFormState();
  const deletion = useWrite('delete_item');
  const outcome = deletion.isSuccess
    ? say.deleted(savedName ?? '')
    : saving.data && say.saved(saving.data.name);

  useEffect(() => {
    if (outcome) showToast(outcome);
  }, [outcome]);
  useReturnToCatalog(outcome !== undefined);

  return (
    <Screen
      title={say.titles[item.kind][savedName === undefined ? 'new' : 'existing']}
      wide
      footer={
        <>
          {Object.keys(errors).length > 0 ? (
            <Notice tone="bad" text={say.checkFields} />
          ) : (
            !saving.error?.details.fields && <Failure error={saving.error} />
          )}
          <Failure error={deletion.error} />
          <Button label={save} writes busy={saving.isPending} onPress={onSave} />
        </>
      }
    >
      <TwoPanes
        aside={
          <>
            <SharedFields item={item} />
            {savedName !== undefined && (
              <ConfirmButton
                label={say.delete}
                look="danger"
                glyph={Trash}
                question={say.deleteQuestion(savedName)}
                busy={deletion.isPending}
                onPress={() => deletion.mutate(item)}
              />
            )}
          </>
        }
      >
        {children}
      </TwoPanes>
      <UnsavedGuard when={isDirty && outcome === undefined} />
    </Screen>
  );
}
