import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import {BRAND_COLORS} from '../theme';
import {INSOLE_OUTLINE} from './Insole';

export function Logo({size}: {size: number}): ReactElement {
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 400 400">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={INSOLE_OUTLINE} />
          </ClipPath>
        </Defs>
        <Rect width={400} height={400} rx={92} fill={BRAND_COLORS.navy} />
        <G transform="translate(232 200) rotate(24) scale(1.1) translate(-50 -130)">
          <G clipPath={`url(#${clipId})`}>
            <Rect width={100} height={102} fill={BRAND_COLORS.white} />
            <Rect y={110} width={100} height={68} fill={BRAND_COLORS.orange} />
            <Rect y={186} width={100} height={74} fill={BRAND_COLORS.aqua} />
          </G>
        </G>
        <Path
          d="M104 150H164M76 200H156M92 250H132"
          stroke={BRAND_COLORS.aqua}
          strokeWidth={16}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
