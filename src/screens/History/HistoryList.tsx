import type {ReactElement} from 'react';
import {SectionList, StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {useBottomPadding} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {
  addDays,
  DAYS_PER_WEEK,
  formatLocalDate,
  getWeekStart,
  getYear,
} from '../../domain/calendar/localDate';
import {formatDistanceWithUnit} from '../../domain/units/format';
import {useToday} from '../../hooks/useToday';
import type {HistoryWeek} from '../../tasks/library/runHistory';
import {SPACING} from '../../theme';
import {RunRow} from './RunRow';

interface HistoryListProps {
  header: ReactElement;
  weeks: HistoryWeek[];
  onSelectRun: (runId: string) => void;
  onEndReached: () => void;
}

function formatWeek(weekStart: string, today: string): string {
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) {
    return 'This week';
  }
  if (weekStart === addDays(currentWeekStart, -DAYS_PER_WEEK)) {
    return 'Last week';
  }
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const isThisYear = getYear(weekEnd) === getYear(today);
  return `${formatLocalDate(weekStart, 'd MMM')} – ${formatLocalDate(weekEnd, isThisYear ? 'd MMM' : 'd MMM yyyy')}`;
}

export function HistoryList({
  header,
  weeks,
  onSelectRun,
  onEndReached,
}: HistoryListProps): ReactElement {
  const units = useUnits();
  const today = useToday();
  const paddingBottom = useBottomPadding();
  return (
    <SectionList
      sections={weeks.map(week => ({...week, key: week.weekStart, data: week.runs}))}
      keyExtractor={run => run.id}
      ListHeaderComponent={header}
      renderSectionHeader={({section}) => (
        <View style={styles.item}>
          <SectionLabel
            title={formatWeek(section.weekStart, today)}
            trailing={
              <Text variant="label">{formatDistanceWithUnit(section.distanceM, units)}</Text>
            }
          />
        </View>
      )}
      renderItem={({item: run}) => (
        <Card
          onPress={() => onSelectRun(run.id)}
          style={[styles.item, styles.card]}
          testID="history-run">
          <RunRow run={run} today={today} />
        </Card>
      )}
      stickySectionHeadersEnabled={false}
      onEndReached={onEndReached}
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  item: {marginTop: SPACING.md},
  card: {paddingVertical: SPACING.md},
});
