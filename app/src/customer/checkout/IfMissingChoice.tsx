import { IfMissing } from '@butcher/core/contract/orders';
import { ifMissingText } from '@butcher/core/locales/customer/if-missing';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useRevealed } from '../../ui/Scroller';
import { Text } from '../../ui/Text';

interface IfMissingChoiceProps {
  value: IfMissing;
  onChange: (answer: IfMissing) => void;
}

/** One line until it is tapped, since most people keep the default. */
export function IfMissingChoice({ value, onChange }: IfMissingChoiceProps): ReactNode {
  const say = useText(ifMissingText);
  const [startedOpen] = useState(value !== 'ask');
  const [isOpen, setOpen] = useState(startedOpen);
  const revealed = useRevealed();
  if (!isOpen)
    return (
      <LinkRow
        glyph={CircleQuestionMark}
        label={say.question}
        detail={say.answers[value]}
        onPress={() => setOpen(true)}
      />
    );
  const options = IfMissing.options.map((answer) => ({ value: answer, label: say.answers[answer] }));
  return (
    <Stack gap="s" {...(!startedOpen && revealed)}>
      <Choices label={say.question} options={options} value={value} onChange={onChange} />
      {value !== 'ask' && <Text variant="detail">{say.meanings[value]}</Text>}
    </Stack>
  );
}
