import type {ReactElement} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../services/platform';

export function Gradient(props: GradientProps): ReactElement {
  return <LinearGradient {...props} pointerEvents="none" />;
}
