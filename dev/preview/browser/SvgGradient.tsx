import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {GradientProps} from '../../../src/services/platform';

const SVG_STYLE = {position: 'absolute', width: '100%', height: '100%'} as const;

/** react-native-linear-gradient has no web build. */
export function SvgGradient({colors, start, end, style}: GradientProps): ReactElement {
  const id = useId();
  return (
    <View style={[styles.container, style]}>
      <svg aria-hidden style={SVG_STYLE}>
        <linearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={`${100 * start.x}%`}
          y1={`${100 * start.y}%`}
          x2={`${100 * end.x}%`}
          y2={`${100 * end.y}%`}>
          {colors.map((color, index) => (
            <stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </linearGradient>
        <rect width="100%" height="100%" fill={`url(#${id})`} />
      </svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {overflow: 'hidden'}});
