import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme} from '../../theme';

type DiscVariant = 'surface' | 'primary' | 'accent' | 'danger';

const DISC_COLORS: Record<DiscVariant, ColorName> = {
  surface: 'primary',
  primary: 'onPrimary',
  accent: 'onAccent',
  danger: 'onDanger',
};

interface DiscProps {
  icon: IconName;
  variant: DiscVariant;
  size: number;
}

export function Disc({icon, variant, size}: DiscProps): ReactElement {
  const {colors, shadow, isDark} = useTheme();
  // The dark theme has no shadow to set a surface apart from the gradient.
  const backgroundColor = colors[isDark && variant === 'surface' ? 'track' : variant];
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}, shadow]}>
      <Icon name={icon} size={Math.round(0.36 * size)} color={DISC_COLORS[variant]} />
    </View>
  );
}

export function ControlCaption({
  text,
  isSmall = false,
}: {
  text: string;
  isSmall?: boolean;
}): ReactElement {
  return (
    <Text
      variant={isSmall ? 'caption' : 'captionStrong'}
      align="center"
      maxFontSizeMultiplier={isSmall ? 1 : 1.15}
      style={isSmall && styles.smallCaption}>
      {text}
    </Text>
  );
}

interface RoundButtonProps extends DiscProps {
  label: string;
  /** The visible text. Defaults to `label`. */
  caption?: string;
  /** The height in which the disc is centred, so that the captions of a row align. */
  slotHeight?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RoundButton({
  label,
  caption = label,
  slotHeight,
  isDisabled = false,
  onPress,
  ...disc
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}>
      <View style={[styles.slot, {height: slotHeight}]}>
        <Disc {...disc} />
      </View>
      <ControlCaption text={caption} isSmall={disc.size <= MIN_TOUCH_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: SPACING.xs},
  disabled: {opacity: 0.4},
  smallCaption: {lineHeight: 13},
  slot: {justifyContent: 'center'},
  disc: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
});
