import { allergenGridText } from '@butcher/core/locales/butcher/catalog-allergens';
import { isSameStatement } from '@butcher/core/rules/allergens';
import { useMemo, type ReactNode } from 'react';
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
import { useStatements } from './use-statements';

function AllergenGrid({ families, products, boxes }: Catalog): ReactNode {
  const say = useText(allergenGridText);
  const language = useLanguage();
  const { shopId } = useWorkplace();
  const entries = useMemo(() => [...boxes, ...products], [boxes, products]);
  const groups = useMemo(() => groupsOf(entries, families, language), [entries, families, language]);
  const statements = useStatements(entries);
  const { isPartial, isLeft, unsaved } = statements;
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
  const left = entries.filter(isLeft).length;

  return (
    <Screen
      title={say.title}
      wide
      scrolls={false}
      footer={
        entries.length > 0 && (
          <>
            {unsaved.length > 0 && !wentThrough && <Failure error={saving.error} />}
            <Row wrap spread>
              <Text role="status" variant="label" color={left > 0 ? 'warn' : 'good'}>
                {say.left(left)}
              </Text>
              <Button
                label={say.save(unsaved.length)}
                writes
                disabled={unsaved.length === 0}
                busy={saving.isPending}
                onPress={() => saving.mutate({ shopId, items: unsaved }, { onSuccess: statements.forget })}
              />
            </Row>
          </>
        )
      }
    >
      <AllergenList families={groups} statements={statements} />
      <UnsavedGuard when={unsaved.length > 0 || entries.some(isPartial)} />
    </Screen>
  );
}

export function AllergensScreen(): ReactNode {
  const { title } = useText(allergenGridText);
  const reading = useCatalog(useWorkplace().shopId);
  const catalog = shownData(reading);
  return catalog ? <AllergenGrid {...catalog} /> : <PendingScreen title={title} reading={reading} />;
}
