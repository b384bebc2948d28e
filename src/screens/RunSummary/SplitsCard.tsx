import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../components/Row';
import {Numeral, Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import {useUnits} from '../../contexts/account';
import {useServices} from '../../contexts/services';
import {clampValue} from '../../domain/arithmetic';
import type {Split} from '../../domain/model/run';
import {convertPaceFromUnits} from '../../domain/units/conversion';
import {formatDistance, formatNumber, formatPace} from '../../domain/units/format';
import {SPACING, useTheme} from '../../theme';

/** A shorter remainder would be listed as "0.00". */
const MIN_SPLIT_DISTANCE_M = 10;
/** Bar length is the speed ratio to this power, since splits differ by only a few percent. */
const BAR_EXPONENT = 4;
const MIN_BAR_PCT = 12;

/** Includes a last split that is a few metres short, which would be listed as "1.00". */
function isWholeSplit(split: Split): boolean {
  return formatDistance(split.distanceM, split.unit) === '1.00';
}

export function SplitsCard({splits}: {splits: Split[]}): ReactElement | null {
  const units = useUnits();
  const rows = splits.filter(split => split.distanceM >= MIN_SPLIT_DISTANCE_M);
  if (rows.length === 0) {
    return null;
  }
  const hasHeartRate = rows.some(split => split.hr !== null);
  const wholeSplits = rows.filter(isWholeSplit);
  const fastestSplit = (wholeSplits.length > 0 ? wholeSplits : rows).reduce((fastest, split) =>
    split.paceS < fastest.paceS ? split : fastest,
  );
  return (
    <TitledCard
      title="Splits"
      trailing={
        wholeSplits.length > 1 && (
          <Text variant="detail">{`Fastest: ${units} ${fastestSplit.index}`}</Text>
        )
      }>
      <Row aria-hidden gap={SPACING.xs}>
        <Text {...HEADER_TEXT} style={styles.index}>
          {units}
        </Text>
        <Text {...HEADER_TEXT} style={styles.barTrack}>
          Pace
        </Text>
        <Text {...HEADER_TEXT} style={styles.figure}>
          spm
        </Text>
        {hasHeartRate && (
          <Text {...HEADER_TEXT} style={styles.figure}>
            bpm
          </Text>
        )}
      </Row>
      {rows.map(split => (
        <SplitRow
          key={split.index}
          split={split}
          barPct={clampValue(
            100 * (fastestSplit.paceS / split.paceS) ** BAR_EXPONENT,
            MIN_BAR_PCT,
            100,
          )}
          isFastest={split === fastestSplit && wholeSplits.length > 1}
          hasHeartRate={hasHeartRate}
        />
      ))}
    </TitledCard>
  );
}

interface SplitRowProps {
  split: Split;
  barPct: number;
  isFastest: boolean;
  hasHeartRate: boolean;
}

function SplitRow({split, barPct, isFastest, hasHeartRate}: SplitRowProps): ReactElement {
  const {Gradient} = useServices();
  const {colors} = useTheme();
  const {unit} = split;
  const name = isWholeSplit(split) ? String(split.index) : formatDistance(split.distanceM, unit);
  const pace = formatPace(convertPaceFromUnits(split.paceS, unit), unit);
  const heartRateLabel = split.hr === null ? '' : `, ${formatNumber(split.hr)} bpm`;
  return (
    <Row
      accessible
      role="group"
      aria-label={`${unit} ${name}: pace ${pace}, ${formatNumber(split.cadenceSpm)} spm${heartRateLabel}`}
      gap={SPACING.xs}>
      <Text {...CELL_TEXT} style={styles.index}>
        {name}
      </Text>
      <Numeral size={19} style={styles.pace}>
        {pace}
      </Numeral>
      <View style={styles.barTrack}>
        <Gradient
          colors={
            isFastest ? [colors.bandFair, colors.accent] : [colors.calendarLevel3, colors.primary]
          }
          start={{x: 0, y: 0}}
          end={{x: 1, y: 0}}
          style={[styles.bar, {width: `${barPct}%`}]}
        />
      </View>
      <Text {...CELL_TEXT} style={styles.figure}>
        {formatNumber(split.cadenceSpm)}
      </Text>
      {hasHeartRate && (
        <Text {...CELL_TEXT} style={styles.figure}>
          {formatNumber(split.hr)}
        </Text>
      )}
    </Row>
  );
}

const HEADER_TEXT = {variant: 'label', maxFontSizeMultiplier: 1.2} as const;
const CELL_TEXT = {variant: 'detail', maxFontSizeMultiplier: 1.2} as const;

const styles = StyleSheet.create({
  index: {width: 34},
  pace: {minWidth: 54},
  barTrack: {flex: 1},
  bar: {height: 14, borderRadius: 5},
  figure: {width: 36, textAlign: 'right'},
});
