import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { isSameStatement } from '@butcher/core/rules/allergens';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useWrite } from '../../../api/hooks';
import { isOnlyReplyLost } from '../../../api/lost-reply';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { UnsavedGuard } from '../../../ui/confirm';
import { Row } from '../../../ui/layout';
import { PendingScreen, Screen } from '../../../ui/Screen';
import { Failure, shownData } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toasts';
import { groupsOf, showChanged, type Catalog } from '../entries';
import { useCatalog } from '../use-catalog';
import { AllergenList } from './AllergenList';
import { useDiscardOnLeaving } from './use-discard-on-leaving';
import { useStatements } from './use-statements';

function AllergenGrid({ families, products, boxes }: Catalog): ReactNode {
  const say = useText(allergenGridText);
  const language = useLanguage();
  const { shopId } = useWorkplace();
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const groups = useMemo(() => groupsOf(entries, families, language), [entries, families, language]);
  const statements = useStatements(shopId, entries);
  const { isUnsaved, isLeft, toSave } = statements;
  useDiscardOnLeaving(shopId);
  const saving = useWrite('set_allergens', {
    onSuccess(_, { items }) {
      showChanged(
        shopId,
        items.map(({ id, allergens }) => ({ id, allergens })),
      );
      showToast(say.saved);
    },
  });
  const wentThrough = isOnlyReplyLost(saving, ({ items }) => {
    const stored = new Map(entries.map(({ id, allergens }) => [id, allergens]));
    return items.every(({ id, allergens }) => isSameStatement(stored.get(id) ?? null, allergens));
  });
  const { reset } = saving;
  useEffect(() => {
    if (!wentThrough) return;
    reset();
    showToast(say.saved);
  }, [wentThrough, reset, say]);
  const left = entries.filter(isLeft).length;
  const hasUnsaved = entries.some(isUnsaved);

  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      footer={
        entries.length > 0 && (
          <>
            {toSave.length > 0 && !wentThrough && <Failure error={saving.error} />}
            <Row wrap spread>
              <Text role="status" variant="label" color={left > 0 || hasUnsaved ? 'warn' : 'good'}>
                {left === 0 && hasUnsaved ? say.unsaved : say.left(left)}
              </Text>
              <Button
                label={say.save(toSave.length)}
                writes
                disabled={toSave.length === 0}
                busy={saving.isPending}
                onPress={() => saving.mutate({ shopId, items: toSave })}
              />
            </Row>
          </>
        )
      }
    >
      <AllergenList families={groups} statements={statements} />
      <UnsavedGuard when={hasUnsaved} />
    </Screen>
  );
}

export function AllergensScreen(): ReactNode {
  const { title } = useText(allergenGridText);
  const reading = useCatalog(useWorkplace().shopId);
  const catalog = shownData(reading);
  return catalog ? <AllergenGrid {...catalog} /> : <PendingScreen title={title} reading={reading} />;
}
