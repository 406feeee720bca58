import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { useState, type ReactNode } from 'react';
import { useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choices';
import { Fold } from '../../../ui/Fold';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { Draft } from './draft';

/** The headings that have yet to be confirmed, or else all of them, folded away. */
export function HeadingChoices({ sheets, headings, answerLayout }: Draft): ReactNode {
  const say = useText(priceListText).headings;
  const [isUnfolded, setUnfolded] = useState(false);
  const open = headings.filter(({ isConfirmed }) => !isConfirmed);
  const answered = (as: 'headings' | 'notHeadings'): string[] => [
    ...new Set(sheets.flatMap(({ answer }) => answer[as] ?? [])),
  ];
  function toggle(key: string, isDenied: boolean): void {
    const others = answered('notHeadings').filter((other) => other !== key);
    answerLayout({ notHeadings: isDenied ? others : [...others, key] });
  }
  const chips = (
    <>
      <Text variant="detail">{say.hint}</Text>
      <Row wrap gap="s">
        {(open.length > 0 ? open : headings).map(({ key, family, isDenied }) => (
          <Chip
            key={key}
            role="checkbox"
            label={family}
            chosen={!isDenied}
            style={{ flexShrink: 1 }}
            onPress={() => toggle(key, isDenied)}
          />
        ))}
      </Row>
    </>
  );
  if (open.length === 0)
    return (
      <Fold
        summary={<Text>{say.count(headings.filter(({ isDenied }) => !isDenied).length)}</Text>}
        isOpen={isUnfolded}
        onChange={setUnfolded}
      >
        {chips}
      </Fold>
    );
  return (
    <>
      {chips}
      <Button
        label={open.some(({ isDenied }) => isDenied) ? say.done : say.all}
        look="outline"
        onPress={() => answerLayout({ headings: [...answered('headings'), ...open.map(({ key }) => key)] })}
      />
    </>
  );
}
