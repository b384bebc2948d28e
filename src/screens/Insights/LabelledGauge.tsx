import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BandGauge, type Band} from '../../components/BandGauge';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme';

export interface GaugeScale {
  min: number;
  bands: Band[];
  /** Spread from the low end to the high end. */
  labels: string[];
}

export function LabelledGauge({
  scale,
  value,
}: {
  scale: GaugeScale;
  value: number | null;
}): ReactElement {
  return (
    <View style={styles.gauge}>
      <BandGauge min={scale.min} bands={scale.bands} value={value} />
      <Row justify="space-between" gap={SPACING.sm}>
        {scale.labels.map(label => (
          <Text key={label} variant="caption" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({gauge: {gap: 2}});
