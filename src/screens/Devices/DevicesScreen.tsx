import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {DEVICE_KINDS} from '../../domain/model/device';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccountSelector} from '../../store/hooks';
import {DeviceCard} from './DeviceCard';

export function DevicesScreen({navigation}: RootScreenProps<'Devices'>): ReactElement {
  const isBluetoothOff = useAccountSelector(state => state.devices.bluetoothState === 'off');
  const openPairing = (): void => navigation.navigate('Pairing');
  return (
    <Screen header={<ScreenHeader title="Devices" onBack={navigation.goBack} />}>
      {isBluetoothOff && (
        <Notice
          tone="fair"
          title="Bluetooth is off"
          detail="Turn it on, and your devices will reconnect."
        />
      )}
      {DEVICE_KINDS.map(kind => (
        <DeviceCard key={kind} kind={kind} onPair={openPairing} />
      ))}
      <Button label="Pair a device" icon="plus" onPress={openPairing} />
    </Screen>
  );
}
