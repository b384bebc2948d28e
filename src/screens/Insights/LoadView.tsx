import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Metric} from '../../components/Metric';
import {InfoCard} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {TitledCard} from '../../components/TitledCard';
import {useUnits} from '../../contexts/account';
import {describeBaselineWait} from '../../domain/training/healthSummary';
import type {Insights} from '../../domain/training/insights';
import {formatLoadRatio, LOAD_ADVICE} from '../../domain/training/riskFactors';
import {
  LOAD_PENALTY_SCALES,
  type LoadPenaltyCode,
  type TrainingLoad,
} from '../../domain/training/trainingLoad';
import {formatCount, formatDistance} from '../../domain/units/format';
import type {Tone} from '../../theme';
import {AdvicePanel} from './AdvicePanel';
import {type GaugeScale, LabelledGauge} from './LabelledGauge';
import {RangeCard} from './RangeCard';
import {WeeklyLoadChart} from './WeeklyLoadChart';

const {loadHigh, loadLow} = LOAD_PENALTY_SCALES;

const RATIO_SCALE: GaugeScale = {
  min: loadLow.fullAt,
  bands: [
    {max: loadLow.threshold, color: 'inactive'},
    {max: loadHigh.threshold, color: 'bandGood'},
    {max: loadHigh.fullAt, color: 'bandPoor'},
  ],
  labels: ['Too little', `${loadLow.threshold}–${loadHigh.threshold}`, 'Too much'],
};

const STATUS_BADGES: Record<LoadPenaltyCode | 'balanced', {label: string; tone: Tone}> = {
  balanced: {label: 'Balanced', tone: 'good'},
  loadHigh: {label: 'High', tone: 'poor'},
  loadLow: {label: 'Light', tone: 'fair'},
};

function RatioCard({load}: {load: TrainingLoad}): ReactElement | null {
  const units = useUnits();
  const {status, ratio} = load;
  if (status === 'buildingBaseline') {
    return (
      <InfoCard
        icon="hourglass-half"
        title="Building your baseline"
        detail={describeBaselineWait(load)}
      />
    );
  }
  if (status === 'needMoreRuns' || ratio === null) {
    return null;
  }
  return (
    <TitledCard
      title={formatLoadRatio(ratio)}
      subtitle="The last 7 days against the last 4 weeks."
      trailing={<Badge {...STATUS_BADGES[status]} />}>
      <LabelledGauge scale={RATIO_SCALE} value={ratio} />
      <Row align="flex-start">
        <Metric
          label="Last 7 days"
          value={formatDistance(load.acuteDistanceM, units, 1)}
          unit={units}
          size={24}
          style={styles.figure}
        />
        <Metric
          label="Usual week"
          value={formatDistance(load.chronicDistanceM, units, 1)}
          unit={units}
          size={24}
          style={styles.figure}
        />
      </Row>
      {status !== 'balanced' && <AdvicePanel advice={LOAD_ADVICE[status]} />}
    </TitledCard>
  );
}

interface LoadViewProps {
  insights: Insights;
  onStartRun: () => void;
}

export function LoadView({insights: {load, weeks}, onStartRun}: LoadViewProps): ReactElement {
  return (
    <>
      <RangeCard load={load} onStartRun={onStartRun} />
      <TitledCard
        title="Weekly load"
        subtitle="Distance × effort. Faster runs count more."
        trailing={<Text variant="detail">{formatCount(weeks.length, 'week')}</Text>}>
        <WeeklyLoadChart weeks={weeks} />
      </TitledCard>
      <RatioCard load={load} />
    </>
  );
}

const styles = StyleSheet.create({figure: {flex: 1}});
