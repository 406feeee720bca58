import { basicText } from '@butcher/core/locales/common/basics';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useText } from '../device/language';
import { Button, type ButtonProps } from './Button';
import { Stack } from './layout';
import { useAskBeforeReload } from './navigation-habits';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  /** What will happen, with any amount. */
  text: string;
  /** Names the act: "Cancel the order", never "OK". */
  confirm: string;
}

interface ConfirmSheetProps {
  question: Question;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({ question, onConfirm, onClose }: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={question.title} onClose={onClose}>
      <Text>{question.text}</Text>
      <Stack gap="s">
        <Button
          label={question.confirm}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={useText(basicText).goBack} look="quiet" onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

/** For whatever moves money or deletes: `onPress` is called only after a yes. */
export function ConfirmButton({
  question,
  onPress,
  ...button
}: ButtonProps & { question: Question }): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button writes {...button} onPress={() => setAsking(true)} />
      {isAsking && <ConfirmSheet question={question} onConfirm={onPress} onClose={() => setAsking(false)} />}
    </>
  );
}

/** Asks before leaving a screen on which something typed is not saved. */
export function UnsavedGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const say = useText(basicText);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useAskBeforeReload(when);
  return (
    leaving && (
      <ConfirmSheet
        question={say.leaveUnsaved}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
