import { posterText } from '@butcher/core/locales/butcher/poster';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useServiceInfo } from '../../api/service-info';
import { useLanguage, useText } from '../../device/language';
import { shareText } from '../../device/share-text';
import { useWorkplace } from '../../navigation/workplace';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { printPage } from '../../ui/other-apps';
import { QrCode } from '../../ui/QrCode';
import { PendingScreen, Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import { posterOf } from './poster';

function Poster({ link }: { link: string }): ReactNode {
  const say = useText(posterText);
  const language = useLanguage();
  const { name, status } = useWorkplace();
  const print = useMutation({ mutationFn: () => printPage(posterOf(name, link, language), language) });
  const share = useMutation({
    mutationFn: () => shareText(link),
    onSuccess: (outcome) => outcome === 'copied' && showToast(say.copied),
  });
  return (
    <Screen
      title={say.title}
      footer={<Button label={say.print} glyph={Printer} busy={print.isPending} onPress={print.mutate} />}
    >
      {status !== 'approved' && <Notice tone="warn" text={say.notOpen} />}
      <Card>
        {name !== '' && <Heading centered>{name}</Heading>}
        <QrCode text={link} label={say.code} maxWidth={280} />
        <Text variant="detail" centered selectable>
          {link}
        </Text>
        <Button label={say.share} look="quiet" glyph={Share2} onPress={share.mutate} />
      </Card>
      <Text color="muted">{say.lead}</Text>
    </Screen>
  );
}

export function PosterScreen(): ReactNode {
  const say = useText(posterText);
  const { qrSlug } = useWorkplace();
  const reading = useServiceInfo();
  if (!reading.data) return <PendingScreen title={say.title} reading={reading} />;
  return <Poster link={`${reading.data.publicUrl}/s/${qrSlug}`} />;
}
