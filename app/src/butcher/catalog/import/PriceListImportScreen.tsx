import { describeRefusal } from '@butcher/core/locales/butcher/price-list-problems';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useRead } from '../../../api/hooks';
import { useLanguage, useText } from '../../../device/language';
import { useWorkplace } from '../../../navigation/workplace';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { PendingScreen, Screen } from '../../../ui/Screen';
import { Empty, Failure, shownData } from '../../../ui/states';
import { choosePriceList } from './choose-price-list';
import type { OpenedFile } from './draft';
import { Review } from './Review';

export function PriceListImportScreen(): ReactNode {
  const say = useText(priceListText);
  const language = useLanguage();
  const { shopId } = useWorkplace();
  const reading = useRead('get_catalog', { shopId });
  const catalog = shownData(reading);
  const beginning = useRead('begin_import', { shopId });
  const remembered = shownData(beginning)?.answers;
  const [file, setFile] = useState<OpenedFile>();
  const choosing = useMutation({
    mutationFn: () => choosePriceList(shopId),
    onSuccess(chosen) {
      if (chosen && 'tables' in chosen) setFile(chosen);
    },
  });
  if (!catalog) return <PendingScreen title={say.title} reading={reading} />;
  if (!remembered) return <PendingScreen title={say.title} reading={beginning} />;

  const choose = { writes: true, busy: choosing.isPending, onPress: choosing.mutate };
  const trouble =
    choosing.data && 'refusal' in choosing.data ? (
      <Notice tone="bad" text={describeRefusal(choosing.data.refusal, language)} />
    ) : (
      <Failure error={choosing.error} />
    );

  return file ? (
    <Review
      file={file}
      catalog={catalog}
      remembered={remembered}
      otherFile={<Button label={say.otherFile} look="link" {...choose} />}
      trouble={trouble}
    />
  ) : (
    <Screen
      title={say.title}
      footer={
        <>
          {trouble}
          <Button label={say.chooseFile} {...choose} />
        </>
      }
    >
      <Empty glyph={FileUp} {...say.start} />
    </Screen>
  );
}
