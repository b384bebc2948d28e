import type {ReactElement} from 'react';
import {SectionLabel} from '../../components/SectionLabel';
import {TECHNIQUE_WINDOW_DAYS} from '../../domain/technique/averages';
import type {TechniqueReport} from '../../domain/training/techniqueReport';
import {formatCount} from '../../domain/units/format';
import {MetricCard} from './MetricCard';

export function TechniqueView({report}: {report: TechniqueReport}): ReactElement {
  return (
    <>
      <SectionLabel
        title={`Last ${TECHNIQUE_WINDOW_DAYS} days · ${formatCount(report.runCount, 'run')}`}
      />
      {report.metrics.map(metricReport => (
        <MetricCard key={metricReport.metric} report={metricReport} averages={report.averages} />
      ))}
    </>
  );
}
