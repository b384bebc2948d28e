import {type ReactElement, useState} from 'react';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ErrorState, LoadingIndicator} from '../../components/StateViews';
import {FindingCard} from '../../components/technique/FindingCard';
import {Button} from '../../components/Button';
import {useRunSummary} from '../../hooks/runs';
import type {RootScreenProps} from '../../navigation/routes';
import {RunCharts} from './charts/RunCharts';
import {DeleteRunButton} from './DeleteRunButton';
import {ExportSheet} from './ExportSheet';
import {HeartRateZones} from './HeartRateZones';
import {LapsCard} from './LapsCard';
import {NotesCard} from './NotesCard';
import {PaceResultCard} from './PaceResultCard';
import {RunHeading} from './RunHeading';
import {SplitsCard} from './SplitsCard';
import {LandingCard, TechniqueCard} from './TechniqueCards';
import {TotalsCard} from './TotalsCard';
import {TreadmillCard} from './TreadmillCard';

export function RunSummaryScreen({navigation, route}: RootScreenProps<'RunSummary'>): ReactElement {
  const {data: summary, isError, refetch} = useRunSummary(route.params.runId);
  const [isExporting, setIsExporting] = useState(false);
  const openHistory = (): void => navigation.popTo('Tabs', {screen: 'History'});
  const header = (
    <ScreenHeader
      title="Run summary"
      onBack={navigation.goBack}
      action={
        summary && (
          <IconButton
            icon="arrow-up-from-bracket"
            label="Export run"
            onPress={() => setIsExporting(true)}
          />
        )
      }
    />
  );

  if (!summary) {
    return (
      <Screen header={header}>
        {isError ? (
          <ErrorState title="We couldn’t load this run" onRetry={refetch} />
        ) : (
          <LoadingIndicator />
        )}
      </Screen>
    );
  }
  const {run, paceTarget, paceResult, technique, heartRate} = summary;
  return (
    <Screen header={header}>
      <RunHeading run={run} />
      <TotalsCard summary={summary} />
      {run.type === 'indoor' && <TreadmillCard summary={summary} />}
      {paceTarget && paceResult && <PaceResultCard goal={paceTarget} result={paceResult} />}
      <LandingCard technique={technique} />
      {summary.findings.map(finding => (
        <FindingCard key={finding.title} finding={finding} />
      ))}
      <RunCharts key={run.distanceM} summary={summary} />
      {heartRate && <HeartRateZones heartRate={heartRate} />}
      <SplitsCard splits={summary.splits} />
      <LapsCard laps={summary.laps} />
      <TechniqueCard technique={technique} />
      <NotesCard run={run} />
      <Button label="See all runs" icon="calendar-days" onPress={openHistory} />
      <DeleteRunButton run={run} onDeleted={openHistory} />
      {isExporting && <ExportSheet summary={summary} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
