import type { Flow, Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { capitalize } from '@butcher/core/locales/formats';
import { addDays } from '@butcher/core/rules/dates';
import Euro from 'lucide-react-native/icons/euro';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Card, Rule, TwoPanes } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Empty } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { DayChart } from './DayChart';

const DAYS_IN_WEEK = 7;

export const hasMovements = ({ rates, takenCents, refundedCents, disputedCents }: Takings): boolean =>
  rates.length > 0 || [takenCents, refundedCents, disputedCents].some((cents) => cents !== 0);

interface FlowCardProps {
  title: string;
  flow: Flow & { disputedCents?: number };
  children?: ReactNode;
}

function FlowCard({ title, flow: { disputedCents = 0, ...flow }, children }: FlowCardProps): ReactNode {
  const say = useText(takingsText);
  return (
    <Card gap="s">
      <Heading>{title}</Heading>
      <AmountRow label={say.taken} cents={flow.takenCents} />
      <AmountRow label={say.refunded} cents={flow.refundedCents} />
      {disputedCents !== 0 && (
        <AmountRow label={disputedCents > 0 ? say.withheld : say.returned} cents={Math.abs(disputedCents)} />
      )}
      <Rule />
      <AmountRow label={say.net} cents={flow.netCents} isTotal />
      {children}
    </Card>
  );
}

function usePeriodName({ firstDate, lastDate, days, today }: Takings): string {
  const say = useText(takingsText);
  const format = useFormats();
  const month = firstDate.slice(0, 7);
  const endsMonth = addDays(lastDate, 1).endsWith('-01');
  if (firstDate.endsWith('-01') && lastDate.startsWith(month) && endsMonth) return say.month(month);
  const name = firstDate.slice(0, 4) === today.slice(0, 4) ? format.day : format.date;
  return days.length > 1 ? say.span(name(firstDate), name(lastDate)) : name(firstDate);
}

export function Figures({ takings }: { takings: Takings }): ReactNode {
  const say = useText(takingsText);
  const format = useFormats();
  const periodName = capitalize(usePeriodName(takings));
  if (!hasMovements(takings)) {
    return <Empty glyph={Euro} title={say.nothing} text={`${periodName}. ${say.whenCounted}`} />;
  }
  return (
    <TwoPanes
      aside={takings.rates.map(({ rate, vatCents, ...flow }) => (
        <FlowCard key={rate} title={say.rate(format.vatRate(rate))} flow={flow}>
          <AmountRow label={say.beforeVat} cents={flow.netCents - vatCents} />
          <AmountRow label={say.vat} cents={vatCents} />
        </FlowCard>
      ))}
    >
      <FlowCard title={periodName} flow={takings}>
        <Text variant="detail">{say.whenCounted}</Text>
        {takings.disputedCents !== 0 && <Text variant="detail">{say.disputesAndVat}</Text>}
      </FlowCard>
      {takings.days.length > 1 && takings.days.some(({ netCents }) => netCents !== 0) && (
        <DayChart days={takings.days} namesWeekdays={takings.days.length === DAYS_IN_WEEK} />
      )}
    </TwoPanes>
  );
}
