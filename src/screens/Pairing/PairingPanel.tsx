import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {DEVICE_ICONS} from '../../components/devices/deviceLabels';
import {IconTile} from '../../components/Icon';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {InfoCard, Notice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {SectionLabel} from '../../components/SectionLabel';
import {Text} from '../../components/Text';
import {DEVICE_KINDS, DEVICE_NAMES} from '../../domain/model/device';
import {usePairDevice} from '../../hooks/devices';
import {useAccountSelector} from '../../store/hooks';
import {SPACING, useTheme} from '../../theme';
import {FootCard} from './FootCard';
import {NearbyDeviceRow} from './NearbyDeviceRow';
import {PairedBadge} from './PairedBadge';
import {ScanProblemCard} from './ScanProblemCard';
import {useDeviceScan} from './useDeviceScan';

export const PAIRING_HEADING = {
  title: 'Pair your insoles',
  description: 'Take a few steps to wake both of them.',
};

export function PairingPanel(): ReactElement {
  const strap = useAccountSelector(state => state.devices.byKind.hrStrap.device);
  return (
    <>
      <Row align="stretch">
        <FootCard foot="left" />
        <FootCard foot="right" />
      </Row>
      {strap && (
        <ListCard>
          <ListRow
            leading={<IconTile name={DEVICE_ICONS.hrStrap} />}
            title={DEVICE_NAMES.hrStrap}
            trailing={<PairedBadge device={strap} />}
          />
        </ListCard>
      )}
      <NearbyDevices />
    </>
  );
}

function NearbyDevices(): ReactElement | null {
  const {colors} = useTheme();
  const byKind = useAccountSelector(state => state.devices.byKind);
  const {advertisements, problem, hasTimedOut, restartScan} = useDeviceScan();
  const pairDevice = usePairDevice();
  const unpaired = advertisements.filter(({kind, bleId}) => byKind[kind].device?.bleId !== bleId);
  const missingKinds = DEVICE_KINDS.filter(kind => byKind[kind].device === null);

  if (problem) {
    return <ScanProblemCard problem={problem} onRetry={restartScan} />;
  }
  if (unpaired.length === 0 && missingKinds.length === 0) {
    return null;
  }
  if (unpaired.length === 0 && missingKinds[0] === 'hrStrap') {
    return (
      <InfoCard
        icon="heart-pulse"
        title="Have a heart-rate strap?"
        detail="It’s optional. Put it on and it will appear here."
      />
    );
  }
  if (unpaired.length === 0 && hasTimedOut) {
    return <ScanProblemCard problem="nothingFound" onRetry={restartScan} />;
  }
  return (
    <>
      <SectionLabel
        title="Nearby"
        trailing={
          <Row gap={SPACING.sm}>
            <ActivityIndicator aria-hidden size="small" color={colors.textSecondary} />
            <Text variant="detail">Searching…</Text>
          </Row>
        }
      />
      {pairDevice.isError && (
        <Notice
          title={`We couldn’t connect to the ${DEVICE_NAMES[pairDevice.variables.kind].toLowerCase()}`}
          detail="Bring it close to your phone, then tap Pair again."
        />
      )}
      {unpaired.length > 0 && (
        <ListCard>
          {unpaired.map(advertisement => (
            <NearbyDeviceRow
              key={advertisement.bleId}
              advertisement={advertisement}
              isPairing={pairDevice.isPending && pairDevice.variables.bleId === advertisement.bleId}
              isDisabled={pairDevice.isPending}
              onPair={() => pairDevice.mutate(advertisement)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
