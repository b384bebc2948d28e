import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {createThemedStyles, RADIUS, SPACING} from '../theme';
import {Touchable} from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** Replaces the card's text for screen readers. Only used with `onPress`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({children, onPress, label, style, testID}: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.card, style]}
        testID={testID}>
        {children}
      </Touchable>
    );
  }
  return (
    <View style={[styles.card, style]} testID={testID}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors, shadow}) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderRadius: RADIUS.card,
      padding: SPACING.lg,
      ...shadow,
    },
  }),
);
