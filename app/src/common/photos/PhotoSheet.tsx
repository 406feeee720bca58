import { ApiError } from '@butcher/core/contract/errors';
import type { PhotoTarget } from '@butcher/core/contract/photos';
import { basicText } from '@butcher/core/locales/common/basics';
import { photoText } from '@butcher/core/locales/common/photos';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { call } from '../../api/call';
import { useText } from '../../device/language';
import type { PhotoSource, pickPhoto } from '../../device/pick-photo';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';

const SOURCES = [
  { source: 'camera', glyph: Camera },
  { source: 'library', glyph: Images },
] as const;

/** Null when a browser could not fetch the picker's code. */
const loadPicker = (): Promise<{ pickPhoto: typeof pickPhoto } | null> =>
  import('../../device/pick-photo').catch(() => null);

interface PhotoSheetProps {
  target: PhotoTarget;
  onUploaded: (photoUrl: string) => void;
  onClose: () => void;
}

/** Takes or chooses a photo, and stays open until it is on the server. Closing it gives the photo up. */
export function PhotoSheet({ target, onUploaded, onClose }: PhotoSheetProps): ReactNode {
  const say = useText(photoText);
  const basics = useText(basicText);
  // Ahead of the tap: a browser opens its file dialog only straight after one.
  useEffect(() => void loadPicker(), []);

  const upload = useMutation({
    async mutationFn(source: PhotoSource) {
      const picker = await loadPicker();
      if (!picker) throw new ApiError('unreachable');
      const picked = await picker.pickPhoto(source);
      return typeof picked === 'string' ? picked : call('upload_photo', { target, ...picked });
    },
  });
  const start = (source: PhotoSource): void =>
    upload.mutate(source, {
      onSuccess(outcome) {
        if (typeof outcome === 'string') return;
        onUploaded(outcome.photoUrl);
        onClose();
      },
    });

  return (
    <Sheet title={say.add} onClose={onClose}>
      {upload.data === 'refused' && (
        <Notice tone="warn" text={say.cameraRefused}>
          <Button label={basics.openSettings} look="link" onPress={() => void Linking.openSettings()} />
        </Notice>
      )}
      <Failure error={upload.error} />
      {SOURCES.map(({ source, glyph }) => (
        <Button
          key={source}
          label={say[source]}
          look="outline"
          glyph={glyph}
          writes
          busy={upload.isPending && upload.variables === source}
          disabled={upload.isPending}
          onPress={() => start(source)}
        />
      ))}
    </Sheet>
  );
}
