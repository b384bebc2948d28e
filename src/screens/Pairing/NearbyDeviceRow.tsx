import type {ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import {DEVICE_ICONS, formatBattery} from '../../components/devices/deviceLabels';
import {Icon, IconTile} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {DEVICE_NAMES} from '../../domain/model/device';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import type {Advertisement} from '../../services/sensorSource';
import {SPACING} from '../../theme';

interface NearbyDeviceRowProps {
  advertisement: Advertisement;
  isPairing: boolean;
  isDisabled: boolean;
  onPair: () => void;
}

export function NearbyDeviceRow({
  advertisement,
  isPairing,
  isDisabled,
  onPair,
}: NearbyDeviceRowProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const name = DEVICE_NAMES[advertisement.kind];
  return (
    <Touchable
      aria-label={`Pair ${name.toLowerCase()}, ${advertisement.name ?? 'unnamed'}, battery ${formatBattery(advertisement.batteryPct)}`}
      aria-busy={isPairing}
      disabled={isDisabled}
      onPress={onPair}>
      <ListRow
        leading={!isNarrow && <IconTile name={DEVICE_ICONS[advertisement.kind]} />}
        title={name}
        detail={advertisement.name ?? undefined}
        trailing={
          <Row gap={SPACING.sm}>
            {!isPairing && (
              <Row gap={SPACING.xs}>
                <Icon name="battery-three-quarters" size={13} color="textSecondary" />
                <Text variant="detail">{formatBattery(advertisement.batteryPct)}</Text>
              </Row>
            )}
            <Badge label={isPairing ? 'Pairing…' : 'Pair'} />
          </Row>
        }
      />
    </Touchable>
  );
}
