import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../../components/Row';
import {Numeral, Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import {useUnits} from '../../contexts/account';
import type {Lap} from '../../domain/model/run';
import {formatDistance, formatDuration, formatPace} from '../../domain/units/format';

export function LapsCard({laps}: {laps: Lap[]}): ReactElement | null {
  const units = useUnits();
  if (laps.length === 0) {
    return null;
  }
  return (
    <TitledCard title="Laps">
      <Row aria-hidden>
        {['Lap', units, 'Time', 'Pace'].map((heading, index) => (
          <Text key={heading} variant="label" style={index === 0 ? styles.index : styles.figure}>
            {heading}
          </Text>
        ))}
      </Row>
      {laps.map(lap => {
        const figures = [
          formatDistance(lap.distanceM, units),
          formatDuration(lap.durationS),
          formatPace(lap.paceSPerKm, units),
        ];
        return (
          <Row
            accessible
            key={lap.index}
            role="group"
            aria-label={`Lap ${lap.index}: ${figures[0]} ${units} in ${figures[1]}, pace ${figures[2]}`}>
            <Text variant="detail" style={styles.index}>
              {lap.index}
            </Text>
            {figures.map((figure, index) => (
              <Numeral key={index} size={19} style={styles.figure}>
                {figure}
              </Numeral>
            ))}
          </Row>
        );
      })}
    </TitledCard>
  );
}

const styles = StyleSheet.create({index: {width: 40}, figure: {flex: 1, textAlign: 'right'}});
