import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useWrite } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { saveCsv } from '../../../device/save-csv';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { Failure } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { showToast } from '../../../ui/toasts';

export function ExportPriceList(): ReactNode {
  const say = useText(priceListText);
  const language = useLanguage();
  const { shopId } = useWorkplace();
  const file = useWrite('export_products', {
    onSuccess: ({ fileName, csv }) => void saveCsv(fileName, csv).catch(() => showToast(say.notSaved)),
  });
  return (
    <Stack gap="xs">
      <Failure error={file.error} />
      <Button
        label={say.export}
        look="outline"
        glyph={Download}
        writes
        busy={file.isPending}
        onPress={() => file.mutate({ shopId, language })}
      />
      <Text variant="detail">{say.exportHint}</Text>
    </Stack>
  );
}
