import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's pressed feedback. Its role defaults to button. */
export function Touchable({style, role = 'button', ...props}: TouchableProps): ReactElement {
  return (
    <Pressable role={role} style={({pressed}) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
