import { BoxContent } from '@butcher/core/contract/catalog';
import { catalogEditorText } from '@butcher/core/locales/butcher/catalog-editors';
import { CATALOG_LIMITS } from '@butcher/core/rules/catalog-limits';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Choices } from '../../../ui/Choices';
import { FormField } from '../../../ui/form';
import { Card, Row, Stack } from '../../../ui/layout';
import { Heading } from '../../../ui/Text';
import { useTextWidth } from '../../../ui/text-width';
import { BLANK_CONTENT, type BoxControl } from './typed-box';

export function ContentFields({ control }: { control: BoxControl }): ReactNode {
  const say = useText(catalogEditorText);
  const textWidth = useTextWidth();
  const { fields, append, remove } = useFieldArray({ control, name: 'contents' });
  const measures = BoxContent.entries.measure.options.map((value) => ({ value, label: say.measures[value] }));
  return (
    <Stack>
      <Heading>{say.contents}</Heading>
      {fields.map(({ id }, index) => (
        <Card key={id} role="group" aria-label={say.content(index + 1)}>
          <FormField control={control} name={`contents.${index}.label`} label={say.content(index + 1)} />
          <Row wrap top>
            <Stack basis={textWidth(80)}>
              <FormField
                control={control}
                name={`contents.${index}.perGuest`}
                label={say.perGuest}
                inputMode="decimal"
              />
            </Stack>
            <Stack basis={textWidth(190)}>
              <Controller
                control={control}
                name={`contents.${index}.measure`}
                render={({ field }) => (
                  <Choices
                    label={say.measure}
                    options={measures}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </Stack>
          </Row>
          {fields.length > 1 && (
            <Button label={say.removeContent(index + 1)} look="link" onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      {fields.length < CATALOG_LIMITS.boxContents && (
        <Button label={say.addContent} look="outline" glyph={Plus} onPress={() => append(BLANK_CONTENT)} />
      )}
    </Stack>
  );
}
