import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {type IconName, IconTile} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import type {ExportFormat} from '../../domain/export/exportFormats';
import {useExportRun} from '../../hooks/runs';
import type {RunSummary} from '../../tasks/library/runSummary';
import {useTheme} from '../../theme';

const FORMAT_ROWS: Record<ExportFormat, {icon: IconName; title: string; detail: string}> = {
  tcx: {
    icon: 'person-running',
    title: 'TCX',
    detail: 'The whole run, for Strava or Garmin Connect',
  },
  gpx: {icon: 'route', title: 'GPX', detail: 'Your route, for map and running apps'},
  csv: {icon: 'table', title: 'CSV', detail: 'Every second, for a spreadsheet'},
};

export function ExportSheet({
  summary,
  onClose,
}: {
  summary: RunSummary;
  onClose: () => void;
}): ReactElement {
  const {colors} = useTheme();
  const exportRun = useExportRun(summary.run.id);

  function shareRun(format: ExportFormat): void {
    if (!exportRun.isPending) {
      exportRun.mutate(format, {onSuccess: outcome => outcome === 'shared' && onClose()});
    }
  }

  return (
    <Sheet title="Export this run" onClose={onClose}>
      {exportRun.isError && (
        <Notice
          title="We couldn’t export this run"
          detail="Check that your phone has free storage, then try again."
        />
      )}
      <View>
        {summary.exportFormats.map(format => {
          const {icon, ...text} = FORMAT_ROWS[format];
          const isExporting = exportRun.isPending && exportRun.variables === format;
          return (
            <ListRow
              key={format}
              {...text}
              leading={<IconTile name={icon} />}
              trailing={
                isExporting && <ActivityIndicator aria-label="Exporting" color={colors.primary} />
              }
              onPress={() => shareRun(format)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
