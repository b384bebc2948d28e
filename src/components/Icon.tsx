import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, RADIUS, type Tone, TONE_COLORS, useTheme} from '../theme';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({name, size = 16, color = 'primary'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return (
    <FontAwesome6 aria-hidden iconStyle="solid" name={name} size={size} color={colors[color]} />
  );
}

/** Marks a row or a card that opens something. */
export function Chevron(): ReactElement {
  return <Icon name="chevron-right" size={13} color="textSecondary" />;
}

/** An icon on a tinted rounded square. */
export function IconTile({name, tone = 'neutral'}: {name: IconName; tone?: Tone}): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon name={name} size={17} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
