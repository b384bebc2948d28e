import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Foot} from '../../domain/model/device';
import type {FootStrike} from '../../domain/model/sample';
import type {FootAverages} from '../../domain/technique/averages';
import {findDominantStrike, STRIKE_NAMES} from '../../domain/technique/guidance';
import {formatNumber, MISSING_VALUE} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {type ColorName, SPACING} from '../../theme';
import {FOOT_NAMES} from '../devices/deviceLabels';
import {Insole, INSOLE_BOX, INSOLE_REGIONS} from '../Insole';
import {Metric} from '../Metric';
import {Row} from '../Row';
import {Numeral, Text} from '../Text';

/** The text colours with 4.5:1 contrast on each foot's solid colour, in both themes. */
const ON_FOOT_COLORS: Record<Foot, ColorName> = {left: 'onAccent', right: 'onPrimary'};

/** Where each region's label sits on the right insole, in `INSOLE_BOX` units from its centre line. */
const LABEL_OFFSETS: Record<FootStrike, {x: number; y: number}> = {
  fore: {x: -1, y: 8},
  mid: {x: 6, y: 0},
  heel: {x: 1, y: -3},
};

interface FootProps {
  foot: Foot;
  averages: FootAverages | null;
}

function StrikeShares({foot, averages, height}: FootProps & {height: number}): ReactElement {
  if (averages === null) {
    return <Insole foot={foot} height={height} isActive={false} />;
  }
  const {strikeSharesPct} = averages;
  const dominantStrike = findDominantStrike(averages);
  // No text colour is readable on a mid tone, so a region is either solid or pale.
  const getOpacity = (strike: FootStrike): number =>
    strike === dominantStrike ? 1 : 0.16 + strikeSharesPct[strike] / 210;
  const opacities = {fore: getOpacity('fore'), mid: getOpacity('mid'), heel: getOpacity('heel')};
  const scale = height / INSOLE_BOX.height;
  const shares = INSOLE_REGIONS.map(
    ({strike}) => `${formatNumber(strikeSharesPct[strike])}% ${STRIKE_NAMES[strike]}`,
  );
  return (
    <View accessible role="img" aria-label={`${FOOT_NAMES[foot]} foot: ${shares.join(', ')}`}>
      <Insole foot={foot} height={height} opacities={opacities} />
      {INSOLE_REGIONS.map(({strike, y, height: regionHeight}) => {
        const offset = LABEL_OFFSETS[strike];
        const left = scale * (foot === 'left' ? -offset.x : offset.x);
        return (
          <View
            key={strike}
            style={[
              styles.region,
              {left, top: scale * (y + offset.y), height: scale * regionHeight},
            ]}>
            <Numeral
              size={14}
              maxFontSizeMultiplier={1}
              color={strike === dominantStrike ? ON_FOOT_COLORS[foot] : 'text'}>
              {formatNumber(strikeSharesPct[strike])}%
            </Numeral>
          </View>
        );
      })}
    </View>
  );
}

function FootFigures({foot, averages, size}: FootProps & {size: number}): ReactElement {
  const align = foot === 'left' ? 'flex-start' : 'flex-end';
  const pronation = averages ? `${formatNumber(averages.pronationDeg, 1)}°` : MISSING_VALUE;
  return (
    <View style={[styles.figures, {alignItems: align}]}>
      <Text variant="bodyStrong">{FOOT_NAMES[foot]}</Text>
      <View accessible style={{alignItems: align}}>
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          Pronation
        </Text>
        <Metric value={pronation} size={size} align={align} />
      </View>
      <View accessible style={{alignItems: align}}>
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          Contact
        </Text>
        <Metric
          value={formatNumber(averages && averages.contactMs)}
          unit="ms"
          size={size}
          align={align}
        />
      </View>
    </View>
  );
}

/** Both feet with their strike shares, pronation and contact time. A foot with no data is grey. */
export function FootDiagram({left, right}: Record<Foot, FootAverages | null>): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const height = isNarrow ? 152 : 188;
  const figureSize = isNarrow ? 21 : 26;
  return (
    <Row gap={isNarrow ? SPACING.xs : SPACING.md}>
      <FootFigures foot="left" averages={left} size={figureSize} />
      <StrikeShares foot="left" averages={left} height={height} />
      <StrikeShares foot="right" averages={right} height={height} />
      <FootFigures foot="right" averages={right} size={figureSize} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: {flex: 1, gap: SPACING.sm},
  region: {position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center'},
});
