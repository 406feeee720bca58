import { Note } from '@butcher/core/contract/fields';
import { chatText } from '@butcher/core/locales/common/chat';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useWrite } from '../../api/hooks';
import { useText } from '../../device/language';
import { Button, IconButton } from '../../ui/Button';
import { FormField, useSchemaForm } from '../../ui/form';
import { Sheet } from '../../ui/Sheet';
import { Failure } from '../../ui/states';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toasts';
import type { Conversation } from './conversation';

const ReportForm = v.object({ reason: Note });

export function ReportButton(conversation: Conversation): ReactNode {
  const say = useText(chatText).report;
  const [isOpen, setOpen] = useState(false);
  const { control, submit, reset } = useSchemaForm(ReportForm, { reason: '' });
  const report = useWrite('report_conversation', {
    onSuccess() {
      setOpen(false);
      reset();
      showToast(say.done);
    },
  });
  return (
    <>
      <IconButton label={say.title} glyph={Flag} color="muted" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={say.title} onClose={() => setOpen(false)}>
          <Text>{say.lead}</Text>
          <FormField control={control} name="reason" label={say.reason} multiline />
          <Failure error={report.error} />
          <Button
            label={say.send}
            writes
            busy={report.isPending}
            onPress={submit(({ reason }) => report.mutate({ ...conversation, reason }))}
          />
        </Sheet>
      )}
    </>
  );
}
