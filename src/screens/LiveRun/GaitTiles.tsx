import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BandGauge} from '../../components/BandGauge';
import {Card} from '../../components/Card';
import {Metric} from '../../components/Metric';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useProfile} from '../../contexts/account';
import {
  getMaxHr,
  getZoneLowerLimitBpm,
  HEART_RATE_ZONES,
} from '../../domain/coaching/heartRateZones';
import {FEET} from '../../domain/model/device';
import {formatNumber, MISSING_VALUE} from '../../domain/units/format';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useCurrentYear} from '../../hooks/useToday';
import {useAccountSelector} from '../../store/hooks';
import type {LiveRun} from '../../store/liveRunSlice';
import {FOOT_COLORS, HEART_RATE_ZONE_COLORS, RADIUS, SPACING, useTheme} from '../../theme';

/** Fractions of a form target: half the width of its band, and of the whole gauge. */
const TARGET_BAND_FRACTION = 0.03;
const GAUGE_RANGE_FRACTION = 0.1;

interface TileProps {
  label: string;
  value: string;
  unit?: string;
  testID: string;
  isCompact: boolean;
  /** A gauge or a note. Both have one height, so that swapping them moves nothing. */
  children?: ReactNode;
}

function Tile({isCompact, children, ...metric}: TileProps): ReactElement {
  const regularSize = useIsNarrowScreen() ? 32 : 36;
  return (
    <Card style={[styles.tile, isCompact && styles.compactTile]}>
      <Metric {...metric} size={isCompact ? 24 : regularSize} />
      {children && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

function TileNote({text}: {text: string}): ReactElement {
  return (
    <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
      {text}
    </Text>
  );
}

function TargetGauge({target, value}: {target: number; value: number | null}): ReactElement {
  return (
    <BandGauge
      min={target * (1 - GAUGE_RANGE_FRACTION)}
      bands={[
        {max: target * (1 - TARGET_BAND_FRACTION), color: 'track'},
        {max: target * (1 + TARGET_BAND_FRACTION), color: 'bandGood'},
        {max: target * (1 + GAUGE_RANGE_FRACTION), color: 'track'},
      ]}
      value={value}
    />
  );
}

function ZoneGauge({bpm}: {bpm: number | null}): ReactElement {
  const maxHr = getMaxHr(useProfile(), useCurrentYear());
  const limits = [...HEART_RATE_ZONES.map(zone => getZoneLowerLimitBpm(zone, maxHr)), maxHr];
  const bands = HEART_RATE_ZONE_COLORS.map((color, index) => ({max: limits[index + 1], color}));
  return <BandGauge min={limits[0]} bands={bands} value={bpm} />;
}

function BalanceBar({leftPct}: {leftPct: number | null}): ReactElement {
  const {colors} = useTheme();
  const sharesPct = {left: leftPct ?? 50, right: 100 - (leftPct ?? 50)};
  return (
    <Row gap={3}>
      {FEET.map(foot => (
        <View
          key={foot}
          style={[
            styles.bar,
            {
              flex: sharesPct[foot],
              backgroundColor: colors[leftPct === null ? 'track' : FOOT_COLORS[foot]],
            },
          ]}
        />
      ))}
    </Row>
  );
}

/** Returns "49 / 51". The right share derives from the rounded left, so the two sum to 100. */
function formatBalance(leftPct: number | null): string {
  return leftPct === null ? MISSING_VALUE : `${Math.round(leftPct)} / ${100 - Math.round(leftPct)}`;
}

interface GaitTilesProps {
  run: LiveRun;
  hasBothInsoles: boolean;
  isCompact: boolean;
}

export function GaitTiles({run, hasBothInsoles, isCompact}: GaitTilesProps): ReactElement {
  const hasStrap = useAccountSelector(state => state.devices.byKind.hrStrap.device !== null);
  const isStrapConnected = useAccountSelector(
    state => state.devices.byKind.hrStrap.link === 'connected',
  );
  const isNarrow = useIsNarrowScreen();
  const {formTargets, coachStatus} = run;
  // A paused run takes no readings, and a frozen one would look live.
  const sample = run.state === 'recording' ? run.sample : null;
  const {cadenceSpm = null, stepLengthCm = null, balanceLeftPct = null, hr = null} = sample ?? {};
  const gap = isCompact ? SPACING.sm : SPACING.md;
  const zonePrefix = isNarrow ? 'Z' : 'Zone ';
  const zoneText = coachStatus.zone === null ? '' : ` · ${zonePrefix}${coachStatus.zone}`;
  return (
    <>
      <Row gap={gap} align="stretch">
        <Tile
          label="Cadence"
          value={formatNumber(cadenceSpm)}
          unit="spm"
          testID="live-cadence"
          isCompact={isCompact}>
          {formTargets && <TargetGauge target={formTargets.cadenceSpm} value={cadenceSpm} />}
        </Tile>
        <Tile
          label="Step length"
          value={formatNumber(stepLengthCm)}
          unit="cm"
          testID="live-step-length"
          isCompact={isCompact}>
          {formTargets && <TargetGauge target={formTargets.stepLengthCm} value={stepLengthCm} />}
        </Tile>
      </Row>
      <Row gap={gap} align="stretch">
        <Tile
          label={isNarrow ? 'Balance' : 'Balance L / R'}
          value={formatBalance(balanceLeftPct)}
          unit={isNarrow ? 'L/R' : '%'}
          testID="live-balance"
          isCompact={isCompact}>
          {hasBothInsoles ? (
            <BalanceBar leftPct={balanceLeftPct} />
          ) : (
            <TileNote text="Needs both insoles" />
          )}
        </Tile>
        {hasStrap && (
          <Tile
            label="Heart rate"
            value={formatNumber(hr)}
            unit={`bpm${zoneText}`}
            testID="live-heart-rate"
            isCompact={isCompact}>
            {isStrapConnected ? <ZoneGauge bpm={hr} /> : <TileNote text="Strap not connected" />}
          </Tile>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, paddingHorizontal: 14, paddingVertical: 10},
  compactTile: {paddingHorizontal: 10, paddingVertical: 5},
  footer: {height: 16, justifyContent: 'center'},
  bar: {height: 8, borderRadius: RADIUS.pill},
});
