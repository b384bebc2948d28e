import type {ComponentProps, ReactElement} from 'react';
import {shallowEqual} from 'react-redux';
import {Badge} from '../../components/Badge';
import {describeInsoleBatteries} from '../../components/devices/deviceLabels';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import type {RunType} from '../../domain/model/run';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useAccountSelector} from '../../store/hooks';
import {formatEnabledChannels} from '../CueSettings/cueOptions';

/** Drops its icon where the row's title needs the room. */
function StatusBadge({icon, ...badge}: ComponentProps<typeof Badge>): ReactElement {
  return <Badge {...badge} icon={useIsNarrowScreen() ? undefined : icon} />;
}

function InsoleRow(): ReactElement {
  const {label, isLow} = useAccountSelector(
    state => describeInsoleBatteries(state.devices),
    shallowEqual,
  );
  return (
    <ListRow
      icon="shoe-prints"
      title="Insoles"
      detail={isLow ? 'Battery low' : undefined}
      trailing={
        <StatusBadge
          tone={isLow ? 'fair' : 'good'}
          icon={isLow ? 'battery-quarter' : 'check'}
          label={label}
        />
      }
    />
  );
}

function GpsRow(): ReactElement {
  const {status, accuracyM, failure} = useAccountSelector(state => state.location);
  const row = {icon: 'location-dot', title: 'GPS'} as const;
  if (status === 'ready') {
    return (
      <ListRow
        {...row}
        trailing={<StatusBadge tone="good" icon="check" label={`Ready · ${accuracyM} m`} />}
      />
    );
  }
  if (failure !== null) {
    return (
      <ListRow
        {...row}
        detail="Check that location is on"
        trailing={<StatusBadge tone="fair" icon="triangle-exclamation" label="No signal" />}
      />
    );
  }
  return accuracyM === null ? (
    <ListRow {...row} trailing={<StatusBadge icon="satellite-dish" label="Searching…" />} />
  ) : (
    <ListRow
      {...row}
      detail="Move into the open"
      trailing={<StatusBadge tone="fair" icon="satellite-dish" label={`Weak · ${accuracyM} m`} />}
    />
  );
}

function HeartRateRow({onPair}: {onPair: () => void}): ReactElement {
  const {device, link} = useAccountSelector(state => state.devices.byKind.hrStrap);
  const bpm = useAccountSelector(state => state.devices.heartRateBpm);
  const row = {icon: 'heart-pulse', title: 'Heart rate'} as const;
  if (device === null) {
    return <ListRow {...row} value="Pair a strap" onPress={onPair} />;
  }
  return (
    <ListRow
      {...row}
      trailing={
        bpm === null ? (
          <StatusBadge label={link === 'connected' ? 'No reading yet' : 'Not connected'} />
        ) : (
          <StatusBadge tone="good" icon="check" label={`${bpm} bpm`} />
        )
      }
    />
  );
}

interface ReadinessListProps {
  runType: RunType;
  areInsolesConnected: boolean;
  onPair: () => void;
  onOpenCues: () => void;
}

export function ReadinessList({
  runType,
  areInsolesConnected,
  onPair,
  onOpenCues,
}: ReadinessListProps): ReactElement {
  const channels = useAccountSelector(state => state.settings.cues.channels);
  const hasStrap = useAccountSelector(state => state.devices.byKind.hrStrap.device !== null);
  return (
    <ListCard>
      {areInsolesConnected && <InsoleRow />}
      {runType === 'outdoor' && <GpsRow />}
      {(hasStrap || runType === 'indoor') && <HeartRateRow onPair={onPair} />}
      <ListRow
        icon="volume-high"
        title="Cues"
        detail={formatEnabledChannels(channels)}
        onPress={onOpenCues}
      />
    </ListCard>
  );
}
