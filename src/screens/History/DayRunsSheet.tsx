import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Sheet} from '../../components/Sheet';
import {ErrorState} from '../../components/StateViews';
import {Touchable} from '../../components/Touchable';
import {formatLocalDate} from '../../domain/calendar/localDate';
import {useRuns} from '../../hooks/runs';
import {useToday} from '../../hooks/useToday';
import {SPACING} from '../../theme';
import {RunRow} from './RunRow';

interface DayRunsSheetProps {
  date: string;
  onSelectRun: (runId: string) => void;
  onClose: () => void;
}

export function DayRunsSheet({date, onSelectRun, onClose}: DayRunsSheetProps): ReactElement {
  const today = useToday();
  const {data: runs, isError, refetch} = useRuns(date, date);
  return (
    <Sheet title={formatLocalDate(date, 'EEEE d MMMM')} onClose={onClose}>
      {isError && <ErrorState title="We couldn’t load that day" onRetry={refetch} />}
      {runs?.map(run => (
        <Touchable key={run.id} onPress={() => onSelectRun(run.id)} style={styles.run}>
          <RunRow run={run} today={today} />
        </Touchable>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({run: {paddingVertical: SPACING.xs}});
