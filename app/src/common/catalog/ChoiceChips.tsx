import type { ChoiceGroup } from '@butcher/core/contract/catalog';
import { catalogText } from '@butcher/core/locales/common/catalog';
import type { ReactNode } from 'react';
import { useText } from '../../device/language';
import { Chip } from '../../ui/Choices';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface ChoiceChipsProps {
  choices: readonly ChoiceGroup[];
  value: readonly string[];
  /** Gives the options in the product's own order. */
  onChange: (value: string[]) => void;
}

/** A product's choices: a row for each pick-one, then one for the ticks. None is required, so a second tap undoes one. */
export function ChoiceChips({ choices, value, onChange }: ChoiceChipsProps): ReactNode {
  const say = useText(catalogText);
  const ticks = choices.flatMap(({ options }) => (options.length === 1 ? options : []));
  const rows = [
    ...choices.flatMap(({ options }) => (options.length > 1 ? { options, isPickOne: true } : [])),
    ...(ticks.length > 0 ? [{ options: ticks, isPickOne: false }] : []),
  ];

  function toggle(tapped: string): void {
    onChange(
      choices.flatMap(({ options }) => {
        if (!options.includes(tapped)) return options.filter((option) => value.includes(option));
        return value.includes(tapped) ? [] : tapped;
      }),
    );
  }

  return rows.map(({ options, isPickOne }) => (
    <Stack key={options[0]} gap="xs">
      <Text variant="label">{isPickOne ? say.pickOne : say.ticks}</Text>
      <Row wrap gap="s" {...(isPickOne && { role: 'radiogroup', 'aria-label': say.pickOne })}>
        {options.map((option) => (
          <Chip
            key={option}
            role={isPickOne ? 'radio' : 'checkbox'}
            label={option}
            chosen={value.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </Row>
    </Stack>
  ));
}
