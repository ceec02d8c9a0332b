import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMonth, listDates, shiftDate, shiftMonth } from '../../domain/dates';
import { getWeekdayIndex, isDryDay } from '../../domain/stats';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { formatDate } from '../../lib/text';
import { getCalendarQuery } from '../../store/statsQueries';
import { TONE_ROLES } from '../../theme/palettes';
import { useColors } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Card, Column, Icon, IconButton, Pill, QueryView, Row, Text, Touchable } from '../ui';

// From this amount a day gets the strong colour: 6 UK units.
const HEAVY_DAY_GRAMS = 48;

function getDayAppearance(day, period) {
  if (isDryDay(day, period)) return TONE_ROLES.green;
  if (day.grams >= HEAVY_DAY_GRAMS) return { container: 'primary', content: 'onPrimary' };
  return day.alcoholicDrinkCount > 0
    ? TONE_ROLES.primary
    : { container: 'card', content: 'foregroundTertiary' };
}

function DayCell({ day, period }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const colors = useColors();
  const { container, content } = getDayAppearance(day, period);
  const hasDrinks = day.alcoholicDrinkCount > 0;
  const borderColor =
    day.date === period.today ? colors.foreground : colors[hasDrinks ? 'primary' : container];
  const tile = (
    <View style={[styles.tile, { backgroundColor: colors[container], borderColor }]}>
      <Text variant="label" color={content} maxFontSizeMultiplier={1.3}>
        {Number(day.date.slice(8))}
      </Text>
      {hasDrinks && <Icon name="wine" size={11} color={content} />}
    </View>
  );
  if (day.date > period.today) return <View style={styles.cell}>{tile}</View>;
  return (
    <Touchable
      aria-label={`${formatDate(day.date)}: ${isDryDay(day, period) ? 'dry day' : formatter.formatAmount(day.grams)}`}
      onPress={() => navigation.navigate('Day', { date: day.date })}
      style={styles.cell}
    >
      {tile}
    </Touchable>
  );
}

function MonthGrid({ days, period }) {
  const leadingCount = getWeekdayIndex(days[0].date, period.firstWeekday);
  const firstWeekDates = listDates(
    shiftDate(days[0].date, -leadingCount),
    shiftDate(days[0].date, 6 - leadingCount),
  );
  return (
    <View style={styles.grid}>
      {firstWeekDates.map((date) => (
        <Text
          key={date}
          aria-hidden
          variant="small"
          color="foregroundTertiary"
          isCentered
          style={styles.weekday}
        >
          {formatDate(date, 'EEEEE')}
        </Text>
      ))}
      {firstWeekDates.slice(0, leadingCount).map((date) => (
        <View key={date} style={styles.cell} />
      ))}
      {days.map((day) => (
        <DayCell key={day.date} day={day} period={period} />
      ))}
    </View>
  );
}

export function Calendar({ initialMonth, period }) {
  const [month, setMonth] = useState(initialMonth);
  const query = useStoredQuery(getCalendarQuery, month, { placeholderData: keepPreviousData });
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Column isFlexible>
          <Text role="heading" variant="eyebrow" color="foregroundTertiary">
            {formatDate(`${month}-01`, 'MMMM yyyy')}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label="Earlier month in the calendar"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Later month in the calendar"
          disabled={month >= getMonth(period.today)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <QueryView query={query} skeletonHeights={[260]}>
        {(days) => <MonthGrid days={days} period={period} />}
      </QueryView>
      <Row gap="sm" justify="center">
        <Pill tone="green" label="Dry day" />
        <Pill icon="wine" label="Drinks" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  header: { paddingLeft: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: '14.28%', paddingBottom: spacing.xs },
  cell: { width: '14.28%', height: sizes.target, padding: 2.5 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small + 2,
    borderWidth: 1.5,
  },
});
