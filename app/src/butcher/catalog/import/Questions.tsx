import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import type { OpenQuestion, PreviewRow } from '@butcher/core/rules/price-lists/preview';
import { MODES, type Mode } from '@butcher/core/rules/price-lists/words';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Chip, Choices } from '../../../ui/Choices';
import { Card, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import { ColumnChoice } from './Columns';
import type { Draft } from './draft';

function Question({
  about,
  isOpen = true,
  children,
}: {
  about: OpenQuestion;
  isOpen?: boolean;
  children: ReactNode;
}): ReactNode {
  const say = useText(priceListText);
  const { colors } = useTheme();
  return (
    <Card style={isOpen && { backgroundColor: colors.warnTint }}>
      <Heading variant="strong">{say.questions[about]}</Heading>
      {children}
    </Card>
  );
}

function VatQuestion({ answers, answer }: Draft): ReactNode {
  const say = useText(priceListText);
  const format = useFormats();
  const rates = VAT_RATES.map((value) => ({ value, label: format.vatRate(value) }));
  return (
    <Question about="vat" isOpen={!answers.vat}>
      <Choices
        label={say.roles.vatRate}
        hideLabel
        options={[...rates, { value: 'included', label: say.vatIncluded } as const]}
        value={answers.vat}
        onChange={(vat) => answer({ vat })}
      />
      <Text variant="detail">{say.vatHint}</Text>
    </Question>
  );
}

function ModeQuestion({ preview, answers, answer }: Draft): ReactNode {
  const say = useText(priceListText);
  const undecided = preview.rows.filter((row) => !row.pricingMode);
  const chip = (label: string, modeFor: (row: PreviewRow) => Mode | undefined): ReactNode => (
    <Chip
      key={label}
      label={label}
      style={{ flexGrow: 1 }}
      onPress={() =>
        answer({
          modes: {
            ...answers.modes,
            ...Object.fromEntries(undecided.map((row) => [row.index, modeFor(row)])),
          },
        })
      }
    />
  );
  return (
    <Question about="pricing_mode">
      <Text variant="detail">{say.modeHint(undecided.length)}</Text>
      <Row wrap gap="s">
        {undecided.some((row) => row.existing) && chip(say.asInCatalog, (row) => row.existing?.pricingMode)}
        {MODES.map((mode) => chip(say.allAs[mode], () => mode))}
      </Row>
    </Question>
  );
}

/** Whatever touches money and that the file leaves in doubt. */
export function Questions(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const { questions, rows, problems } = draft.preview;
  const { roundsToCents = false } = draft.answers;
  const hasLongDecimals = problems.some(
    ({ problem }) => typeof problem === 'object' && problem.rule === 'too_many_decimals',
  );
  return (
    <>
      {(['name', 'price'] as const).map(
        (role) =>
          questions.includes(`${role}_column`) && (
            <Question key={role} about={`${role}_column`}>
              <ColumnChoice draft={draft} role={role} />
            </Question>
          ),
      )}
      {rows.some((row) => row.isBeforeVat) && <VatQuestion {...draft} />}
      {questions.includes('pricing_mode') && <ModeQuestion {...draft} />}
      {(hasLongDecimals || roundsToCents) && (
        <Toggle
          label={say.round}
          value={roundsToCents}
          onChange={(rounds) => draft.answer({ roundsToCents: rounds })}
        />
      )}
    </>
  );
}
