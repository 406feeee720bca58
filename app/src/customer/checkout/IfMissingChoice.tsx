import { IfMissing } from '@butcher/core/contract/orders';
import { ifMissingText } from '@butcher/core/locales/customer/if-missing';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Choices } from '../../ui/Choices';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface IfMissingChoiceProps {
  value: IfMissing;
  onChange: (answer: IfMissing) => void;
}

export function IfMissingChoice({ value, onChange }: IfMissingChoiceProps): ReactNode {
  const say = useText(ifMissingText);
  const options = IfMissing.options.map((answer) => ({ value: answer, label: say.answers[answer] }));
  return (
    <Stack gap="s">
      <Choices label={say.question} options={options} value={value} onChange={onChange} />
      {value !== 'ask' && <Text variant="detail">{say.meanings[value]}</Text>}
    </Stack>
  );
}
