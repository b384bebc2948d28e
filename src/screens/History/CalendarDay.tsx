import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useUnits} from '../../contexts/account';
import {formatLocalDate} from '../../domain/calendar/localDate';
import {formatDistanceWithUnit} from '../../domain/units/format';
import {type ColorName, MIN_TOUCH_SIZE, useTheme} from '../../theme';

/** By the day's share of the month's longest day. */
const LEVELS: ReadonlyArray<{maxShare: number; background: ColorName; foreground: ColorName}> = [
  {maxShare: 0.4, background: 'calendarLevel1', foreground: 'onCalendarLow'},
  {maxShare: 0.6, background: 'calendarLevel2', foreground: 'onCalendarLow'},
  {maxShare: 0.85, background: 'calendarLevel3', foreground: 'onCalendarHigh'},
  {maxShare: 1, background: 'calendarLevel4', foreground: 'onCalendarHigh'},
];

interface CalendarDayProps {
  /** Null is a cell outside the month. */
  date: string | null;
  today: string;
  /** Null is a day with no run. */
  distanceM: number | null;
  longestDistanceM: number;
  onSelect: (date: string) => void;
}

export function CalendarDay({
  date,
  today,
  distanceM,
  longestDistanceM,
  onSelect,
}: CalendarDayProps): ReactElement {
  const {colors} = useTheme();
  const units = useUnits();
  const cellStyle = [styles.cell, {borderColor: date === today ? colors.accent : colors.surface}];
  if (date === null) {
    return <View style={cellStyle} />;
  }
  const level =
    distanceM === null
      ? undefined
      : LEVELS.find(({maxShare}) => distanceM <= maxShare * longestDistanceM);
  const restColor = date > today ? colors.surface : colors.surfaceTinted;
  const tile = (
    <View style={[styles.tile, {backgroundColor: level ? colors[level.background] : restColor}]}>
      <Text
        variant="detailStrong"
        color={level?.foreground ?? 'textSecondary'}
        maxFontSizeMultiplier={1.2}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
  if (distanceM === null) {
    return (
      <View aria-hidden style={cellStyle}>
        {tile}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatLocalDate(date, 'EEEE d MMMM')}, ${formatDistanceWithUnit(distanceM, units)}`}
      onPress={() => onSelect(date)}
      style={cellStyle}>
      {tile}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, height: MIN_TOUCH_SIZE, padding: 1, borderRadius: 12, borderWidth: 2},
  tile: {flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 9},
});
