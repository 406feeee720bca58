import { photoText } from '@butcher/core/locales/common/photos';
import type { Drawing } from '@butcher/core/look/drawings';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { PhotoSheet } from './PhotoSheet';

interface PhotoFieldProps {
  label: string;
  shopId: string;
  /** What customers see while there is no photo. */
  drawing: Drawing;
  value: string | null;
  onChange: (photoUrl: string | null) => void;
}

/** One of a shop's public photos, in a form. It is uploaded at once, and shown once the form is saved. */
export function PhotoField({ label, shopId, drawing, value, onChange }: PhotoFieldProps): ReactNode {
  const say = useText(photoText);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row wrap gap="l">
        <Picture photoUrl={value} drawing={drawing} size={112} />
        <Stack gap="none" basis={170}>
          <Button
            label={value ? say.change : say.add}
            look="outline"
            writes
            onPress={() => setChoosing(true)}
          />
          {value !== null && <Button label={say.remove} look="quiet" onPress={() => onChange(null)} />}
        </Stack>
      </Row>
      {isChoosing && (
        <PhotoSheet target={{ shopId }} onUploaded={onChange} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}
