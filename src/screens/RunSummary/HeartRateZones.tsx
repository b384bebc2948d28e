import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {Numeral, Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import type {HeartRateSummary} from '../../domain/analysis/heartRateSummary';
import {HEART_RATE_ZONE_NAMES} from '../../domain/coaching/heartRateZones';
import {formatDuration, formatNumber} from '../../domain/units/format';
import {HEART_RATE_ZONE_COLORS, SPACING} from '../../theme';

export function HeartRateZones({heartRate}: {heartRate: HeartRateSummary}): ReactElement {
  const longestS = Math.max(1, ...heartRate.zones.map(({durationS}) => durationS));
  return (
    <TitledCard
      title="Time in zones"
      trailing={<Text variant="detail">Peak {formatNumber(heartRate.maxBpm)} bpm</Text>}>
      {heartRate.zones.map(({zone, durationS}) => (
        <Row
          accessible
          key={zone}
          role="group"
          aria-label={`Zone ${zone}, ${HEART_RATE_ZONE_NAMES[zone]}: ${formatDuration(durationS)}`}
          gap={SPACING.sm}>
          <Numeral size={18}>{zone}</Numeral>
          <Text variant="detail" maxFontSizeMultiplier={1.2} style={styles.name}>
            {HEART_RATE_ZONE_NAMES[zone]}
          </Text>
          <View style={styles.bar}>
            <ProgressBar progress={durationS / longestS} color={HEART_RATE_ZONE_COLORS[zone - 1]} />
          </View>
          <Numeral size={18} align="right" maxFontSizeMultiplier={1} style={styles.duration}>
            {formatDuration(durationS)}
          </Numeral>
        </Row>
      ))}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  name: {width: 72},
  bar: {flex: 1},
  duration: {minWidth: 58},
});
