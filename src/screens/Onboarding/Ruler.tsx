import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {G, Line, Text as SvgText} from 'react-native-svg';
import {clampValue} from '../../domain/arithmetic';
import {isInRange, type Range} from '../../domain/input/numbers';
import {FONTS, useTheme} from '../../theme';

const TICK_SPACING = 10;
const RULER_HEIGHT = 66;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface RulerProps {
  label: string;
  unit?: string;
  range: Range;
  value: number;
  /** Receives whole numbers. */
  onChange: (value: number) => void;
}

function getTickLength(tick: number): number {
  if (tick % 10 === 0) {
    return 34;
  }
  return tick % 5 === 0 ? 24 : 16;
}

export function Ruler({label, unit = '', range, value, onChange}: RulerProps): ReactElement {
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);
  const [dragPosition, setDragPosition] = useState<number | null>(null);
  const dragStartValue = useRef(value);

  function selectValue(newValue: number): void {
    onChange(clampValue(Math.round(newValue), range.min, range.max));
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onActivate: () => {
      dragStartValue.current = value;
    },
    onUpdate: event => {
      const newPosition = clampValue(
        dragStartValue.current - event.translationX / TICK_SPACING,
        range.min,
        range.max,
      );
      setDragPosition(newPosition);
      selectValue(newPosition);
    },
    onFinalize: () => setDragPosition(null),
  });

  const position = dragPosition ?? value;
  const centerX = width / 2;
  const ticksPerSide = Math.floor(centerX / TICK_SPACING);
  const ticks = Array.from(
    {length: 2 * ticksPerSide + 1},
    (_, index) => Math.round(position) - ticksPerSide + index,
  ).filter(tick => isInRange(tick, range));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={Math.round(value)}
        aria-valuetext={`${value} ${unit}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          selectValue(value + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.ruler}>
        <Svg width={width} height={RULER_HEIGHT} style={styles.drawing}>
          {ticks.map(tick => {
            const offsetX = (tick - position) * TICK_SPACING;
            const x = centerX + offsetX;
            return (
              <G key={tick} opacity={Math.max(0, 1 - Math.abs(offsetX / (centerX || 1)) ** 2)}>
                <Line
                  x1={x}
                  x2={x}
                  y1={4}
                  y2={4 + getTickLength(tick)}
                  stroke={colors.textSecondary}
                  strokeWidth={1.25}
                />
                {tick % 10 === 0 && (
                  <SvgText
                    x={x}
                    y={62}
                    textAnchor="middle"
                    fontFamily={FONTS.medium}
                    fontSize={13}
                    fill={colors.textSecondary}>
                    {tick}
                  </SvgText>
                )}
              </G>
            );
          })}
          <Line
            x1={centerX}
            x2={centerX}
            y1={2}
            y2={45}
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: {height: RULER_HEIGHT, userSelect: 'none'},
  drawing: {position: 'absolute', pointerEvents: 'none'},
});
