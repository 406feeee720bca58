import type { Flow, Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { capitalize } from '@butcher/core/locales/formats';
import Euro from 'lucide-react-native/icons/euro';
import type { ReactNode } from 'react';
import { useFormats, useText } from '../../device/language';
import { Card, Rule, TwoPanes } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Empty } from '../../ui/states';
import { Heading, Text } from '../../ui/Text';
import { DayChart } from './DayChart';

const DAYS_IN_WEEK = 7;

function FlowCard({ title, flow, children }: { title: string; flow: Flow; children?: ReactNode }): ReactNode {
  const say = useText(takingsText);
  return (
    <Card gap="s">
      <Heading>{title}</Heading>
      <AmountRow label={say.taken} cents={flow.takenCents} />
      <AmountRow label={say.refunded} cents={flow.refundedCents} />
      <Rule />
      <AmountRow label={say.net} cents={flow.netCents} isTotal />
      {children}
    </Card>
  );
}

function usePeriodName({ firstDate, lastDate, days }: Takings): string {
  const say = useText(takingsText);
  const format = useFormats();
  if (days.length > DAYS_IN_WEEK) return say.month(firstDate.slice(0, 7));
  return days.length > 1 ? say.span(format.day(firstDate), format.day(lastDate)) : format.day(firstDate);
}

export function Figures({ takings }: { takings: Takings }): ReactNode {
  const say = useText(takingsText);
  const format = useFormats();
  const periodName = capitalize(usePeriodName(takings));
  if (takings.rates.length === 0) {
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
      </FlowCard>
      {takings.days.length > 1 && (
        <DayChart days={takings.days} namesWeekdays={takings.days.length === DAYS_IN_WEEK} />
      )}
    </TwoPanes>
  );
}
