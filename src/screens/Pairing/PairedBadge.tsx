import type {ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import {formatBattery} from '../../components/devices/deviceLabels';
import type {Device} from '../../domain/model/device';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';

export function PairedBadge({device: {batteryPct}}: {device: Device}): ReactElement {
  return (
    <Badge
      tone="good"
      icon={useIsNarrowScreen() ? undefined : 'check'}
      label={`Paired · ${formatBattery(batteryPct)}`}
    />
  );
}
