import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorName, MIN_TOUCH_SIZE, RADIUS, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws a circle of this colour. */
  background?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  size = MIN_TOUCH_SIZE,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const {colors, shadow} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size},
        background && {backgroundColor: colors[background], ...shadow},
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={Math.max(18, Math.round(size / 3))} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  disabled: {opacity: 0.3},
});
