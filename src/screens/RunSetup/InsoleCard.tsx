import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BadgeButton} from '../../components/Badge';
import {Card} from '../../components/Card';
import {FOOT_NAMES, formatPairLabel} from '../../components/devices/deviceLabels';
import {Insole} from '../../components/Insole';
import {InfoCard} from '../../components/Notice';
import {OpenSettingsButton} from '../../components/OpenSettingsButton';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {useAccount} from '../../contexts/account';
import {DEVICE_NAMES, FEET, type Foot, INSOLE_BY_FOOT} from '../../domain/model/device';
import type {DeviceStatus} from '../../store/devicesSlice';
import {useAccountSelector} from '../../store/hooks';
import {SPACING} from '../../theme';

function describeConnectedInsole(foot: Foot, {device}: DeviceStatus): string {
  const batteryPct = device?.batteryPct ?? null;
  return `${FOOT_NAMES[foot]} is connected${batteryPct === null ? '' : ` at ${batteryPct}%`}.`;
}

interface InsoleCardProps {
  reason: 'unpaired' | 'disconnected';
  feet: readonly Foot[];
  onPair: () => void;
}

/** Names the insoles that stop the run from starting. */
export function InsoleCard({reason, feet, onPair}: InsoleCardProps): ReactElement {
  const {devices} = useAccount();
  const byKind = useAccountSelector(state => state.devices.byKind);
  const connectedFoot = FEET.find(foot => byKind[INSOLE_BY_FOOT[foot]].link === 'connected');
  const isConnecting = feet.some(foot => byKind[INSOLE_BY_FOOT[foot]].link === 'connecting');
  const isUnpaired = reason === 'unpaired';
  const subject = feet.length === 1 ? DEVICE_NAMES[INSOLE_BY_FOOT[feet[0]]] : 'Both insoles';
  const sentences = [
    connectedFoot && describeConnectedInsole(connectedFoot, byKind[INSOLE_BY_FOOT[connectedFoot]]),
    isUnpaired ? 'You need both to start.' : 'Keep your insoles charged and close to your phone.',
  ];
  return (
    <Card>
      <Row gap={SPACING.lg}>
        <Row gap={SPACING.sm}>
          {FEET.map(foot => (
            <Insole key={foot} foot={foot} height={104} isActive={foot === connectedFoot} />
          ))}
        </Row>
        <View style={styles.text}>
          <Text variant="heading">{`${subject} ${isUnpaired ? 'missing' : 'not connected'}`}</Text>
          <Text variant="detail">{sentences.filter(Boolean).join(' ')}</Text>
          {isUnpaired ? (
            <BadgeButton icon="link" label={formatPairLabel(feet)} onPress={onPair} />
          ) : (
            <BadgeButton
              icon="rotate-right"
              label={isConnecting ? 'Connecting…' : 'Retry'}
              isDisabled={isConnecting}
              onPress={() => devices.reconnectNow()}
            />
          )}
        </View>
      </Row>
    </Card>
  );
}

export function BluetoothCard(): ReactElement {
  const isUnauthorized = useAccountSelector(
    state => state.devices.bluetoothState === 'unauthorized',
  );
  return isUnauthorized ? (
    <InfoCard
      icon="link-slash"
      tone="fair"
      title="Instep needs Bluetooth"
      detail="Allow it, so that your insoles can connect.">
      <OpenSettingsButton />
    </InfoCard>
  ) : (
    <InfoCard
      icon="link-slash"
      tone="fair"
      title="Bluetooth is off"
      detail="Turn it on, and your insoles will reconnect."
    />
  );
}

const styles = StyleSheet.create({text: {flex: 1, gap: 2}});
