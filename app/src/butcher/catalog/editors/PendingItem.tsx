import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { PendingScreen, Screen } from '../../../ui/Screen';
import { Empty } from '../../../ui/states';
import type { EditedItem } from './use-edited-item';

/** Stands for an editor whose item has not been read, or is not in the catalog. */
export function PendingItem({ title, item }: { title: string; item: EditedItem<unknown> }): ReactNode {
  const say = useText(catalogEditorText).missing;
  const navigation = useNavigation();
  if (!item.isDeleted) return <PendingScreen title={title} reading={item.reading} />;
  return (
    <Screen title={title}>
      <Empty glyph={Trash} title={say.title} text={say.text}>
        <Button
          label={say.action}
          onPress={() => navigation.dispatch(StackActions.popTo('Counter', { screen: 'Catalog' }))}
        />
      </Empty>
    </Screen>
  );
}
