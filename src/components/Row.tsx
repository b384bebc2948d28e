import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {SPACING} from '../theme';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = SPACING.md,
  align = 'center',
  justify,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, {gap, alignItems: align, justifyContent: justify}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
