import type { RowAnswer } from '@butcher/core/contract/price-lists';
import { priceListText } from '@butcher/core/locales/butcher/price-lists';
import { groupsOf } from '@butcher/core/rules/groups';
import { keyOf, withEntries } from '@butcher/core/rules/price-lists/answers';
import { missingColumn } from '@butcher/core/rules/price-lists/listed-rows';
import {
  modeAnswers,
  moveKey,
  ROW_QUESTIONS,
  type OpenQuestion,
  type PreviewRow,
  type RowQuestion,
} from '@butcher/core/rules/price-lists/preview';
import { VAT_RATES } from '@butcher/core/rules/vat';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../../device/language';
import { Button } from '../../../ui/Button';
import { Chip, Choices } from '../../../ui/Choices';
import { Card, Row } from '../../../ui/layout';
import { Heading, Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Toggle } from '../../../ui/Toggle';
import { AlcoholChoices } from './AlcoholChoices';
import { AssumedVat } from './AssumedVat';
import { ColumnChoice, PriceColumnChoice } from './Columns';
import type { Draft } from './draft';
import { HeadingChoices } from './HeadingChoices';
import { ListChoice } from './ListChoice';
import { MarkChoices } from './MarkChoices';
import { ModesByGroup } from './ModesByGroup';

function Question({
  about,
  isOpen = true,
  children,
}: {
  about: OpenQuestion | 'heading' | 'alcohol';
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

/** One sheet at a time, since its answer may settle the others. */
function ColumnQuestion(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const sheet = draft.sheets.find(({ isLeftOut, columns }) => !isLeftOut && missingColumn(columns));
  const about = sheet && missingColumn(sheet.columns);
  if (!about) return null;
  const isOneOfMany = draft.sheets.length > 1;
  return (
    <Question about={about}>
      {isOneOfMany && <Text variant="detail">{say.sheet(sheet.table.sheet)}</Text>}
      {about === 'name_column' ? (
        <ColumnChoice draft={draft} sheet={sheet} role="name" />
      ) : (
        <PriceColumnChoice draft={draft} sheet={sheet} />
      )}
      {isOneOfMany && (
        <Button label={say.leaveSheetOut} look="link" onPress={() => draft.setLeftOut(sheet, true)} />
      )}
    </Question>
  );
}

/** It stays once it is answered, so that the answer can be changed. */
function MarksQuestion(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const waiting = draft.preview.rows.find(({ questions }) => questions.includes('other_column'))?.listed;
  const sheet = draft.sheets.find(({ rows }) =>
    rows.some((row) => (waiting ? row === waiting : row.marks.length > 0)),
  );
  if (!sheet) return null;
  return (
    <Question about="other_column" isOpen={waiting !== undefined}>
      {draft.spansSheets && <Text variant="detail">{say.sheet(sheet.table.sheet)}</Text>}
      <MarkChoices draft={draft} sheet={sheet} />
    </Question>
  );
}

function VatQuestions({ sheets, preview: { rows, questions }, answerLayout }: Draft): ReactNode {
  const say = useText(priceListText);
  const format = useFormats();
  const rates = VAT_RATES.map((value) => ({ value, label: format.vatRate(value) }));
  const coded = groupsOf(
    rows.filter(({ listed }) => listed.vatCode),
    ({ listed }) => listed.vatCode ?? '',
  );
  const vatCodes = sheets.flatMap(({ answer }) => answer.vatCodes ?? []);
  const vat = sheets.find(({ answer }) => answer.vat)?.answer.vat;
  const beforeVat = rows.find((row) => row.beforeVat && (vat ?? row.questions.includes('vat')))?.beforeVat;
  return (
    <>
      {coded.size > 0 && (
        <Question about="vat_code" isOpen={questions.includes('vat_code')}>
          {[...coded].map(([code, [{ name }]]) => (
            <Choices
              key={code}
              label={say.vatCode(code, name)}
              options={rates}
              value={vatCodes.find(({ key }) => key === keyOf(code))?.rate}
              onChange={(rate) =>
                answerLayout({ vatCodes: withEntries(vatCodes, [{ key: keyOf(code), rate }]) })
              }
            />
          ))}
        </Question>
      )}
      {beforeVat !== undefined && (
        <Question about="vat" isOpen={questions.includes('vat')}>
          <Choices
            label={say.roles.vatRate}
            hideLabel
            options={[...rates, { value: 'included', label: say.vatIncluded } as const]}
            value={questions.includes('vat') ? undefined : vat}
            onChange={(chosen) => answerLayout({ vat: chosen })}
          />
          <Text variant="detail">{say.vatHint(beforeVat)}</Text>
        </Question>
      )}
    </>
  );
}

/** Answers at once for all the rows that have not had an answer of their own. */
function QuestionForTheRest({
  about,
  draft: { preview, answerRows },
}: {
  about: RowQuestion;
  draft: Draft;
}): ReactNode {
  const say = useText(priceListText);
  const waiting = preview.rows.filter(({ questions }) => questions.includes(about));
  const forAll = (answerOf: (row: PreviewRow) => Omit<RowAnswer, 'key'>, rows = waiting): RowAnswer[] =>
    rows.map((row) => ({ key: row.listed.key, ...answerOf(row) }));
  const options: Record<RowQuestion, () => [keyof typeof say.forTheRest, RowAnswer[]][]> = {
    same_product: () => [
      [
        'same',
        forAll(
          ({ namesakes }) => ({ productId: namesakes[0]?.id }),
          waiting.filter(
            ({ namesakes, name }) =>
              namesakes.length === 1 && waiting.filter((row) => row.name === name).length === 1,
          ),
        ),
      ],
      ['other', forAll(() => ({ productId: null }))],
    ],
    pricing_mode: () => [
      ['asInCatalog', modeAnswers(preview, ({ existing }) => existing?.pricingMode)],
      ['weight', modeAnswers(preview, () => 'weight')],
      ['unit', modeAnswers(preview, () => 'unit')],
    ],
    price_move: () => [['accept', forAll((row) => ({ acceptedMove: moveKey(row) }))]],
    unread_cell: () => [['skip', forAll(() => ({ skipsUnreadCells: true }))]],
  };
  const offered = options[about]().filter(([, answers]) => answers.length > 0);
  if (offered.length === 0) return null;
  return (
    <Question about={about}>
      <Text variant="detail">{say.hints[about](waiting.length)}</Text>
      <Row wrap gap="s">
        {offered.map(([option, answers]) => (
          <Chip
            key={option}
            label={say.forTheRest[option]}
            detail={say.products(answers.length)}
            style={{ flexGrow: 1 }}
            onPress={() => answerRows(answers)}
          />
        ))}
      </Row>
    </Question>
  );
}

/** Whatever the file leaves in doubt. Of the questions on rows, only the first that several wait on is put here. */
export function Questions(draft: Draft): ReactNode {
  const say = useText(priceListText);
  const { headings, alcohol } = draft;
  const { questions, rows, problems } = draft.preview;
  const onRows = ROW_QUESTIONS.find(
    (about) => rows.filter((row) => row.questions.includes(about)).length > 1,
  );
  const roundsToCents = draft.sheets.some(({ answer }) => answer.roundsToCents);
  const hasLongDecimals = problems.some(
    ({ problem }) => typeof problem?.problem === 'object' && problem.problem.rule === 'too_many_decimals',
  );
  const whichList = draft.list !== undefined && (
    <Question about="same_list" isOpen={!draft.list}>
      <ListChoice {...draft} />
    </Question>
  );
  // The earlier answers that apply depend on it.
  if (draft.list === null) return <>{whichList}</>;
  return (
    <>
      {whichList}
      <ColumnQuestion {...draft} />
      {headings.length > 0 && (
        <Question about="heading" isOpen={headings.some(({ isConfirmed }) => !isConfirmed)}>
          <HeadingChoices {...draft} />
        </Question>
      )}
      <MarksQuestion {...draft} />
      <VatQuestions {...draft} />
      {alcohol.rows.length > 0 && (
        <Question about="alcohol" isOpen={!alcohol.isConfirmed}>
          <AlcoholChoices {...alcohol} />
        </Question>
      )}
      {onRows && <QuestionForTheRest about={onRows} draft={draft} />}
      <ModesByGroup {...draft} />
      {(hasLongDecimals || roundsToCents) && (
        <Toggle
          label={say.round}
          value={!hasLongDecimals}
          onChange={(rounds) => draft.answerLayout({ roundsToCents: rounds })}
        />
      )}
      {questions.length === 0 && <AssumedVat {...draft} />}
    </>
  );
}
