import { text } from '@butcher/core/contract/fields';
import { chatText } from '@butcher/core/locales/common/chat';
import { photoText } from '@butcher/core/locales/common/photos';
import { CHAT_LIMITS } from '@butcher/core/rules/chat';
import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { useIsOnline } from '../../api/connection';
import { useText } from '../../device/language';
import { IconButton } from '../../ui/Button';
import { UnsavedGuard } from '../../ui/confirm';
import { FormField, useSchemaForm } from '../../ui/form';
import { useKeptThroughSignIn } from '../../ui/interrupted-forms';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { PhotoSheet } from '../photos/PhotoSheet';
import { ChatPhoto } from './ChatPhoto';
import type { Conversation } from './conversation';
import { enqueue } from './outbox';

const Draft = v.object({ body: text(0, CHAT_LIMITS.messageLength) });

const useStyles = themedStyles(({ colors }) => ({
  bar: { alignItems: 'flex-end' },
  button: { width: 52, height: 52 },
  send: { backgroundColor: colors.accent },
}));

interface ComposerProps extends Conversation {
  isOpen: boolean;
  onQueued: () => void;
}

export function Composer({ orderId, side, isOpen, onQueued }: ComposerProps): ReactNode {
  const styles = useStyles();
  const say = useText(chatText);
  const sayOfPhoto = useText(photoText);
  const isOnline = useIsOnline();
  const form = useSchemaForm(Draft, { body: '' });
  useKeptThroughSignIn(`chat ${side} ${orderId}`, form);
  const { control, submit, reset, setError } = form;
  // The draft's own, so that a double tap queues it once.
  const [id, setId] = useState(randomUUID);
  const [imageUrl, setImageUrl] = useState<string | null>(null);
  const [isChoosingPhoto, setChoosingPhoto] = useState(false);
  const hasDraft = useWatch({ control, name: 'body' }).trim() !== '' || imageUrl !== null;

  async function queue({ body }: { body: string }): Promise<void> {
    try {
      await enqueue({ id, orderId, side, body, imageUrl });
    } catch {
      return setError('body', { message: say.notSaved });
    }
    reset();
    setImageUrl(null);
    setId(randomUUID());
    onQueued();
  }

  // A chat that closes under somebody's fingers does not take their words away.
  if (!isOpen && !hasDraft) return <Notice text={say.closed} />;
  return (
    <>
      {imageUrl !== null && (
        <Row>
          <ChatPhoto imageUrl={imageUrl} size={64} />
          <Stack fill>
            <Text variant="label">{say.attached}</Text>
          </Stack>
          <IconButton
            label={sayOfPhoto.remove}
            glyph={X}
            style={styles.button}
            onPress={() => setImageUrl(null)}
          />
        </Row>
      )}
      <Row gap="s" style={styles.bar}>
        <IconButton
          label={sayOfPhoto.add}
          glyph={Camera}
          disabled={!isOnline}
          style={styles.button}
          onPress={() => setChoosingPhoto(true)}
        />
        <Stack fill>
          <FormField
            control={control}
            name="body"
            label={say.message}
            hideLabel
            placeholder={say.message}
            growing
          />
        </Stack>
        <IconButton
          label={say.send}
          glyph={SendHorizontal}
          color="onAccent"
          disabled={!hasDraft}
          style={[styles.button, styles.send]}
          onPress={submit(queue)}
        />
      </Row>
      {isChoosingPhoto && (
        <PhotoSheet target={{ orderId }} onUploaded={setImageUrl} onClose={() => setChoosingPhoto(false)} />
      )}
      <UnsavedGuard when={hasDraft} />
    </>
  );
}
