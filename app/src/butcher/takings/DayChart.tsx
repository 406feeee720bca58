import type { Takings } from '@butcher/core/contract/receipts';
import { takingsText } from '@butcher/core/locales/butcher/takings';
import { capitalize } from '@butcher/core/locales/formats';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormats, useText } from '../../device/language';
import { Button } from '../../ui/Button';
import { Card, Row, Stack } from '../../ui/layout';
import { AmountRow } from '../../ui/rows';
import { Heading, Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';

const HEIGHT = 120;
const THINNEST_BAR = 2;
const MOST_DAYS_NUMBERED = 45;

const useStyles = themedStyles(({ colors }) => ({
  day: { flex: 1, minWidth: 0, alignItems: 'center' },
  plot: { height: HEIGHT, width: '70%', maxWidth: 48 },
  bar: { position: 'absolute', width: '100%' },
  gain: { borderTopLeftRadius: 3, borderTopRightRadius: 3, backgroundColor: colors.accent },
  loss: { borderBottomLeftRadius: 3, borderBottomRightRadius: 3, backgroundColor: colors.outline },
  axis: { position: 'absolute', width: '100%', height: 1, backgroundColor: colors.outline },
  // Wider than a month's bars.
  tick: { width: 48, maxWidth: 48, flexShrink: 0, marginTop: 4 },
}));

interface DayChartProps {
  days: Takings['days'];
  /** Otherwise every seventh day shows its number, for as long as that fits. */
  namesWeekdays: boolean;
}

function Bars({ days, namesWeekdays }: DayChartProps): ReactNode {
  const styles = useStyles();
  const format = useFormats();
  const amounts = days.map(({ netCents }) => netCents);
  const [highest, lowest] = [Math.max(1, ...amounts), Math.min(0, ...amounts)];
  const scale = HEIGHT / (highest - lowest);
  const zero = highest * scale;
  return (
    <Row role="img" accessible aria-label={useText(takingsText).chart} gap="none" top>
      {days.map(({ date, netCents }, index) => (
        <View key={date} style={styles.day}>
          <View style={styles.plot}>
            {netCents !== 0 && (
              <View
                style={[
                  styles.bar,
                  { height: Math.max(THINNEST_BAR, Math.abs(netCents) * scale) },
                  netCents > 0 ? [styles.gain, { bottom: HEIGHT - zero }] : [styles.loss, { top: zero }],
                ]}
              />
            )}
          </View>
          {(namesWeekdays || (index % 7 === 0 && days.length <= MOST_DAYS_NUMBERED)) && (
            <Text variant="detail" centered fixedSize style={styles.tick}>
              {format.dayTile(date)[namesWeekdays ? 'label' : 'detail']}
            </Text>
          )}
        </View>
      ))}
      <View style={[styles.axis, { top: zero }]} />
    </Row>
  );
}

/** Net takings by day. All that the bars show is also there in words. */
export function DayChart(props: DayChartProps): ReactNode {
  const say = useText(takingsText);
  const format = useFormats();
  const [showsAmounts, setShowsAmounts] = useState(false);
  const best = props.days.reduce((leader, day) => (day.netCents > leader.netCents ? day : leader));
  return (
    <Card>
      <Heading>{say.byDay}</Heading>
      <Bars {...props} />
      <Stack gap="xs">
        {best.netCents > 0 && <Text>{say.bestDay(format.day(best.date), format.euros(best.netCents))}</Text>}
        <Button
          label={showsAmounts ? say.hideDays : say.showDays}
          look="link"
          aria-expanded={showsAmounts}
          onPress={() => setShowsAmounts(!showsAmounts)}
        />
        {showsAmounts &&
          props.days
            .filter(({ netCents }) => netCents !== 0)
            .map(({ date, netCents }) => (
              <AmountRow key={date} label={capitalize(format.day(date))} cents={netCents} />
            ))}
      </Stack>
    </Card>
  );
}
