import type { CatalogEntry, ItemRef } from '@butcher/core/contract/catalog-editing';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { basicText } from '@butcher/core/locales/common/basics';
import { isSameValue } from '@butcher/core/rules/edits';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useWrite, type Write } from '../../../api/hooks';
import { isOnlyReplyLost } from '../../../api/lost-reply';
import { useFormats, useLanguage, useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { ConfirmButton, ConfirmSheet, UnsavedGuard, type Question } from '../../../ui/confirm';
import { isAsSent, useLostReply } from '../../../ui/followed-form';
import type { Form } from '../../../ui/form';
import { TwoPanes } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Failure } from '../../../ui/states';
import { showToast } from '../../../ui/toasts';
import { offerOf } from '../entries';
import { questionOnPrice, type UnitPrice } from '../price-question';
import { useReturnToCatalog } from '../use-return-to-catalog';
import { SharedFields } from './SharedFields';
import type { EditedItem } from './use-edited-item';

type Item = Omit<EditedItem<CatalogEntry>, 'reading'>;

/** The price is spelled out, since its field may hold another that was typed here. */
function ChangeNotice({ stored, changed }: { stored: CatalogEntry; changed: string[] }): ReactNode {
  const say = useText(catalogEditorText);
  const price = say.priceNow(useFormats().unitPrice(offerOf(stored)));
  const words: Partial<Record<string, string>> = {
    ...say.parts,
    sale: price,
    priceCents: price,
    pricePerGuestCents: price,
  };
  const parts = new Set(changed.flatMap((name) => words[name] ?? []));
  return <Notice tone="warn" text={say.changedMeanwhile([...parts].join(', '))} />;
}

const isStoredAs = (sent: Item['key'], stored: CatalogEntry): boolean =>
  isAsSent(sent, {
    ...stored,
    shopId: sent.shopId,
    version: sent.version,
    priceCents: offerOf(stored).priceCents,
  });

interface EditorFrameProps<Typed extends FieldValues, Valid> {
  kind: ItemRef['kind'];
  item: Item;
  form: Form<Typed, Valid>;
  /** What the form's fields would hold for the stored item. */
  saved: Typed;
  priceOf: (valid: Valid) => UnitPrice;
  saving: Write<'save_product'> | Write<'save_box'>;
  onSave: (input: Valid & Item['key']) => void;
  children: ReactNode;
}

/** What both editors have around their own fields. */
export function EditorFrame<Typed extends FieldValues, Valid>({
  kind,
  item: { key, stored, isDeleted },
  form,
  saved,
  priceOf,
  saving,
  onSave,
  children,
}: EditorFrameProps<Typed, Valid>): ReactNode {
  const say = useText(catalogEditorText);
  const basics = useText(basicText);
  const language = useLanguage();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [asked, setAsked] = useState<{ question: Question; onConfirm: () => void }>();
  const [opened] = useState(saved);
  const changed = Object.keys(saved).filter((field) => !isSameValue(opened[field], saved[field]));
  const ref = { kind, shopId: key.shopId, id: key.id };
  const deletion = useWrite('delete_item');
  const hasDeleted = deletion.isSuccess || isOnlyReplyLost(deletion, () => isDeleted);
  const [savedUnanswered, setSavedUnanswered] = useState<CatalogEntry>();
  const wentThrough =
    stored !== undefined &&
    !isDeleted &&
    isOnlyReplyLost<Item['key']>(saving, (sent) => isStoredAs(sent, stored));
  useLostReply(form, wentThrough, () => setSavedUnanswered(stored));
  const kept = saving.data ?? savedUnanswered;
  const outcome = hasDeleted ? say.deleted(stored?.name ?? '') : kept && say.saved(kept.name);
  const isDone = outcome !== undefined;

  useEffect(() => {
    if (outcome) showToast(outcome);
  }, [outcome]);
  useReturnToCatalog(isDone);

  const save = form.submit((valid) => {
    const onConfirm = (): void => onSave({ ...valid, ...key });
    const onPrice = stored && questionOnPrice(offerOf(stored), priceOf(valid), language);
    const question = stored && isDeleted ? say.recreateQuestion(stored.name, onPrice?.text) : onPrice;
    if (question) setAsked({ question, onConfirm });
    else onConfirm();
  });

  function refusal(): ReactNode {
    if (Object.keys(errors).length > 0) return <Notice tone="bad" text={say.checkFields} />;
    if (saving.error?.code === 'changed_elsewhere')
      return !isDeleted && <Notice tone="bad" text={say.saveAgain} />;
    return !saving.error?.details.fields && <Failure error={saving.error} />;
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={say.titles[kind][stored ? 'existing' : 'new']}
        wide
        footer={
          <>
            {!isDone && isDeleted && <Notice tone="warn" text={say.deletedMeanwhile} />}
            {!isDone && !isDeleted && stored && changed.length > 0 && (
              <ChangeNotice stored={stored} changed={changed} />
            )}
            {refusal()}
            <Failure error={deletion.error} />
            <Button
              label={isDeleted ? say.recreate : basics.save}
              writes
              busy={saving.isPending}
              onPress={save}
            />
          </>
        }
      >
        <TwoPanes
          aside={
            <>
              <SharedFields item={ref} />
              {stored && !isDeleted && (
                <ConfirmButton
                  label={say.delete}
                  look="danger"
                  glyph={Trash}
                  question={say.deleteQuestion(stored.name)}
                  busy={deletion.isPending}
                  onPress={() => deletion.mutate(ref)}
                />
              )}
            </>
          }
        >
          {children}
        </TwoPanes>
        {asked && <ConfirmSheet {...asked} onClose={() => setAsked(undefined)} />}
        <UnsavedGuard when={isDirty && !isDone} />
      </Screen>
    </FormProvider>
  );
}
