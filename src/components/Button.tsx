import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'dangerLink';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner, and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, {foreground: ColorName; background: ColorName | null}> =
  {
    primary: {foreground: 'onPrimary', background: 'primary'},
    secondary: {foreground: 'primary', background: 'surfaceTinted'},
    danger: {foreground: 'onDanger', background: 'danger'},
    link: {foreground: 'primary', background: null},
    dangerLink: {foreground: 'poor', background: null},
  };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = VARIANT_COLORS[variant];
  const textColor = isDisabled ? 'textSecondary' : foreground;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && [styles.filled, {backgroundColor: colors[isDisabled ? 'track' : background]}],
        style,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {!isBusy && icon && <Icon name={icon} size={15} color={textColor} />}
      <Text
        variant={background ? 'heading' : 'bodyStrong'}
        color={textColor}
        align="center"
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  filled: {minHeight: 54},
  label: {flexShrink: 1},
});
