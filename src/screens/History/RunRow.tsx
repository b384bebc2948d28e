import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type IconName, IconTile} from '../../components/Icon';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useUnits} from '../../contexts/account';
import {formatLocalDate} from '../../domain/calendar/localDate';
import type {Run} from '../../domain/model/run';
import {formatDistance, formatDuration, formatPaceWithUnit} from '../../domain/units/format';
import {computePaceSPerKm} from '../../domain/units/pace';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';

const RUN_KINDS: Record<'paceCoach' | Run['type'], {label: string; icon: IconName}> = {
  paceCoach: {label: 'Pace Coach', icon: 'gauge-high'},
  outdoor: {label: 'Outdoor', icon: 'person-running'},
  indoor: {label: 'Indoor', icon: 'house'},
};

export function RunRow({run, today}: {run: Run; today: string}): ReactElement {
  const units = useUnits();
  const isNarrow = useIsNarrowScreen();
  const {label, icon} = RUN_KINDS[run.mode === 'paceCoach' ? run.mode : run.type];
  const day = run.localDate === today ? 'Today' : formatLocalDate(run.localDate, 'EEE d');
  return (
    <Row>
      {!isNarrow && <IconTile name={icon} />}
      <View style={styles.description}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {run.title}
        </Text>
        <Text variant="detail">
          {day} · {label} · {formatDuration(run.durationS)}
        </Text>
      </View>
      <View>
        <Metric
          value={formatDistance(run.distanceM, units)}
          unit={units}
          size={22}
          align="flex-end"
        />
        <Text variant="detail" align="right" maxFontSizeMultiplier={1.3}>
          {formatPaceWithUnit(computePaceSPerKm(run.distanceM, run.movingS), units)}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({description: {flex: 1}});
