import {type ReactElement, useId} from 'react';
import {View} from 'react-native';
import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';
import type {Foot} from '../domain/model/device';
import type {FootStrike} from '../domain/model/sample';
import {FOOT_COLORS, useTheme} from '../theme';

/** The right insole's outline, in a 100 × 260 box. */
export const INSOLE_OUTLINE =
  'M38 3C60 2 82 24 91 58C98 86 94 112 87 138C82 158 81 180 81 206C81 238 70 257 50 257C30 257 20 240 21 212C22 190 32 174 30 152C28 130 8 116 6 82C4 40 14 4 38 3Z';

export const INSOLE_BOX = {width: 100, height: 260} as const;

export const INSOLE_REGIONS: ReadonlyArray<{strike: FootStrike; y: number; height: number}> = [
  {strike: 'fore', y: 0, height: 104},
  {strike: 'mid', y: 108, height: 72},
  {strike: 'heel', y: 184, height: 76},
];

const DEFAULT_OPACITIES: Record<FootStrike, number> = {fore: 1, mid: 0.6, heel: 0.32};

interface InsoleProps {
  foot: Foot;
  height: number;
  /** False draws it grey. */
  isActive?: boolean;
  opacities?: Record<FootStrike, number>;
}

export function Insole({
  foot,
  height,
  isActive = true,
  opacities = DEFAULT_OPACITIES,
}: InsoleProps): ReactElement {
  const {colors} = useTheme();
  const clipId = useId();
  const footColor = colors[FOOT_COLORS[foot]];
  return (
    <View aria-hidden>
      <Svg
        width={(height * INSOLE_BOX.width) / INSOLE_BOX.height}
        height={height}
        viewBox={`0 0 ${INSOLE_BOX.width} ${INSOLE_BOX.height}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={INSOLE_OUTLINE} />
          </ClipPath>
        </Defs>
        <G
          transform={foot === 'left' ? `translate(${INSOLE_BOX.width} 0) scale(-1 1)` : undefined}
          opacity={isActive ? 1 : 0.6}>
          <G clipPath={`url(#${clipId})`}>
            {INSOLE_REGIONS.map(region => (
              <Rect
                key={region.strike}
                y={region.y}
                width={INSOLE_BOX.width}
                height={region.height}
                fill={isActive ? footColor : colors.inactive}
                fillOpacity={opacities[region.strike]}
              />
            ))}
          </G>
        </G>
      </Svg>
    </View>
  );
}
