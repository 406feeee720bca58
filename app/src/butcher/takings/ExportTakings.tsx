import type { Period } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useWrite } from '../../api/hooks';
import { useLanguage, useText } from '../../device/language';
import { saveCsv } from '../../device/save-csv';
import { Button } from '../../ui/Button';
import { Failure } from '../../ui/states';
import { showToast } from '../../ui/toasts';

export function ExportTakings({ shopId, period }: { shopId: string; period: Period }): ReactNode {
  const say = useText(takingsText);
  const language = useLanguage();
  const file = useWrite('export_takings', {
    onSuccess: ({ fileName, csv }) => void saveCsv(fileName, csv).catch(() => showToast(say.notSaved)),
  });
  return (
    <>
      <Failure error={file.error} />
      <Button
        label={say.export}
        glyph={Download}
        writes
        busy={file.isPending}
        onPress={() => file.mutate({ shopId, period, language })}
      />
    </>
  );
}
