import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {MISSING_VALUE} from '../domain/units/format';
import {Row} from './Row';
import {Numeral, Text} from './Text';

interface MetricProps {
  label?: string;
  value: string;
  /** Hidden when `value` is missing. */
  unit?: string;
  size?: number;
  align?: 'flex-start' | 'center' | 'flex-end';
  style?: StyleProp<ViewStyle>;
  /** Identifies the value's text. */
  testID?: string;
}

/** A figure with its label above and its unit beside. Screen readers read it as one element. */
export function Metric({
  label,
  value,
  unit,
  size = 28,
  align = 'flex-start',
  style,
  testID,
}: MetricProps): ReactElement {
  return (
    <View accessible style={[{alignItems: align}, style]}>
      {label && (
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
      <Row gap={3} align="baseline" justify={align} style={styles.value}>
        <Numeral size={size} testID={testID}>
          {value}
        </Numeral>
        {unit && value !== MISSING_VALUE && (
          <Text variant="detail" maxFontSizeMultiplier={1.3}>
            {unit}
          </Text>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({value: {flexWrap: 'wrap', rowGap: 0}});
