import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useText } from '../../../device/language';
import { Button, IconButton } from '../../../ui/Button';
import { Field } from '../../../ui/Field';
import { Card, Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import type { ProductControl } from './typed-product';

interface OptionFieldsProps {
  title: string;
  options: string[];
  onChange: (options: string[]) => void;
}

function OptionFields({ title, options, onChange }: OptionFieldsProps): ReactNode {
  const say = useText(catalogEditorText).choices;
  return (
    <Card gap="s" role="group" aria-label={title}>
      <Text variant="detail">{options.length > 1 ? say.pickOne : say.tick}</Text>
      {options.map((option, index) => (
        <Row key={index} gap="none">
          <Stack fill>
            <Field
              label={say.option(index + 1)}
              hideLabel
              placeholder={say.option(index + 1)}
              autoFocus={option === ''}
              maxLength={CATALOG_LIMITS.choiceLength}
              value={option}
              onChangeText={(typed) => onChange(options.map((each, at) => (at === index ? typed : each)))}
            />
          </Stack>
          <IconButton
            label={say.removeOption(index + 1)}
            glyph={X}
            color="muted"
            onPress={() => onChange(options.filter((_, at) => at !== index))}
          />
        </Row>
      ))}
      {options.length < CATALOG_LIMITS.choiceOptions && (
        <Button label={say.addOption} look="link" glyph={Plus} onPress={() => onChange([...options, ''])} />
      )}
    </Card>
  );
}

/** A choice goes with its last option. */
export function ChoiceFields({ control }: { control: ProductControl }): ReactNode {
  const say = useText(catalogEditorText).choices;
  const {
    field: { value: groups, onChange },
    fieldState: { error },
  } = useController({ control, name: 'choices' });
  const replace = (index: number, options: string[]): void =>
    onChange(
      groups
        .map((group, at) => (at === index ? { options } : group))
        .filter((group) => group.options.length > 0),
    );
  return (
    <Stack gap="s">
      <Text variant="label">{say.label}</Text>
      <Text variant="detail">{say.hint}</Text>
      {groups.map(({ options }, index) => (
        <OptionFields
          key={index}
          title={say.group(index + 1)}
          options={options}
          onChange={(next) => replace(index, next)}
        />
      ))}
      {error && <Notice tone="bad" text={error.type === 'duplicate' ? say.twice : say.unreadable} />}
      {groups.length < CATALOG_LIMITS.choiceGroups && (
        <Button
          label={say.add}
          look="outline"
          glyph={Plus}
          onPress={() => onChange([...groups, { options: [''] }])}
        />
      )}
    </Stack>
  );
}
