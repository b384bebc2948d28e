import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useUnits} from '../../contexts/account';
import {formatMonth, getMonth, listMonthWeeks, shiftMonth} from '../../domain/calendar/months';
import {formatCount, formatDistanceWithUnit} from '../../domain/units/format';
import {useMonthTotals} from '../../hooks/runs';
import {useToday} from '../../hooks/useToday';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';
import {CalendarDay} from './CalendarDay';
import {MonthPickerSheet} from './MonthPickerSheet';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthCalendarProps {
  month: string;
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
}

export function MonthCalendar({
  month,
  onChangeMonth,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const units = useUnits();
  const today = useToday();
  const {data: totals} = useMonthTotals(month);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const distancesByDate = new Map(totals?.days.map(day => [day.localDate, day.distanceM]));
  const longestDistanceM = Math.max(0, ...distancesByDate.values());
  const firstMonth = getMonth(totals?.firstRunDate ?? today);
  const lastMonth = getMonth(today);

  function selectMonth(selectedMonth: string): void {
    setIsPickerOpen(false);
    onChangeMonth(selectedMonth);
  }

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="primary"
          isDisabled={month <= firstMonth}
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <Touchable
          accessibilityHint="Chooses another month"
          disabled={firstMonth >= lastMonth}
          onPress={() => setIsPickerOpen(true)}
          style={styles.title}>
          <Text variant="heading">{formatMonth(month)}</Text>
          <Text variant="detail">
            {totals
              ? `${formatCount(totals.runCount, 'run')} · ${formatDistanceWithUnit(totals.distanceM, units)}`
              : ' '}
          </Text>
        </Touchable>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="primary"
          isDisabled={month >= lastMonth}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text key={index} variant="label" align="center" style={styles.weekday}>
            {initial}
          </Text>
        ))}
      </Row>
      {listMonthWeeks(month).map((dates, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {dates.map((date, index) => (
            <CalendarDay
              key={index}
              date={date}
              today={today}
              distanceM={distancesByDate.get(date ?? '') ?? null}
              longestDistanceM={longestDistanceM}
              onSelect={onSelectDate}
            />
          ))}
        </Row>
      ))}
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md},
  title: {flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center'},
  weekdays: {marginTop: SPACING.sm, marginBottom: SPACING.xs},
  weekday: {flex: 1},
});
