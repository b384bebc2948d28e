import {type ComponentProps, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, BadgeButton} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DEVICE_ICONS, formatBattery} from '../../components/devices/deviceLabels';
import {IconTile} from '../../components/Icon';
import {Insole} from '../../components/Insole';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SaveFailureNotice} from '../../components/Notice';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {DEVICE_NAMES, type DeviceKind} from '../../domain/model/device';
import {MISSING_VALUE} from '../../domain/units/format';
import {useForgetDevice} from '../../hooks/devices';
import {useFormatTimestamp} from '../../hooks/useFormatTimestamp';
import type {LinkState} from '../../store/devicesSlice';
import {useAccountSelector} from '../../store/hooks';
import {SPACING} from '../../theme';

const LINK_BADGES: Record<LinkState, ComponentProps<typeof Badge>> = {
  connected: {label: 'Connected', tone: 'good'},
  connecting: {label: 'Connecting…'},
  disconnected: {label: 'Not connected', tone: 'fair'},
};

export function DeviceCard({kind, onPair}: {kind: DeviceKind; onPair: () => void}): ReactElement {
  const {device, link} = useAccountSelector(state => state.devices.byKind[kind]);
  const [isConfirming, setIsConfirming] = useState(false);
  const forgetDevice = useForgetDevice();
  const formatTimestamp = useFormatTimestamp();
  const name = DEVICE_NAMES[kind];
  const lowercaseName = name.toLowerCase();
  const illustration =
    kind === 'hrStrap' ? (
      <IconTile name={DEVICE_ICONS[kind]} />
    ) : (
      <View style={styles.insole}>
        <Insole
          foot={kind === 'insoleLeft' ? 'left' : 'right'}
          height={52}
          isActive={device !== null}
        />
      </View>
    );

  if (device === null) {
    return (
      <ListCard>
        <ListRow
          leading={illustration}
          title={name}
          detail={kind === 'hrStrap' ? 'Optional, for heart-rate zones' : 'Needed to start a run'}
          trailing={
            <BadgeButton label="Pair" spokenLabel={`Pair ${lowercaseName}`} onPress={onPair} />
          }
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          leading={illustration}
          title={name}
          detail={device.name}
          trailing={<Badge {...LINK_BADGES[link]} maxTextScale={1} />}
        />
        <Row align="flex-start" style={styles.details}>
          <DeviceDetail label="Battery" value={formatBattery(device.batteryPct)} />
          <DeviceDetail label="Firmware" value={device.firmware ?? MISSING_VALUE} />
          <DeviceDetail
            label="Last seen"
            value={link === 'connected' ? 'Now' : formatTimestamp(device.lastSeen)}
          />
        </Row>
        <Button
          label={`Forget ${lowercaseName}`}
          variant="dangerLink"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={`Forget the ${lowercaseName}?`}
          message="Your runs stay as they are. You’ll need to pair it again to use it."
          confirmLabel="Forget"
          isBusy={forgetDevice.isPending}
          onConfirm={() => forgetDevice.mutate(kind, {onSuccess: () => setIsConfirming(false)})}
          onCancel={() => setIsConfirming(false)}>
          {forgetDevice.isError && <SaveFailureNotice />}
        </ConfirmSheet>
      )}
    </>
  );
}

function DeviceDetail({label, value}: {label: string; value: string}): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  insole: {width: 40, alignItems: 'center'},
  details: {flexWrap: 'wrap', paddingVertical: SPACING.md},
  detail: {flexGrow: 1},
});
