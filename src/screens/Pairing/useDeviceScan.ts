import {useCallback, useEffect, useState} from 'react';
import {useAccount} from '../../contexts/account';
import {useServices} from '../../contexts/services';
import {useOnForeground} from '../../hooks/useOnForeground';
import type {Advertisement, ScanFailure} from '../../services/sensorSource';
import {useAccountSelector} from '../../store/hooks';

/** Scanning goes on afterwards, but the screen says that nothing was found. */
const SEARCH_TIMEOUT_MS = 15_000;

export type ScanProblem = ScanFailure | 'unsupported';

interface DeviceScan {
  advertisements: Advertisement[];
  problem: ScanProblem | null;
  hasTimedOut: boolean;
  restartScan: () => void;
}

const PROBLEM_BY_BLUETOOTH_STATE = {
  on: null,
  unknown: null,
  off: 'bluetoothOff',
  unauthorized: 'unauthorized',
  unsupported: 'unsupported',
} as const;

/** Returns the same array when nothing changed, since a device advertises several times a second. */
function mergeAdvertisement(known: Advertisement[], received: Advertisement): Advertisement[] {
  const previous = known.find(({bleId}) => bleId === received.bleId);
  if (!previous) {
    return [...known, received];
  }
  const merged = {
    ...received,
    name: received.name ?? previous.name,
    batteryPct: received.batteryPct ?? previous.batteryPct,
  };
  const isUnchanged = merged.name === previous.name && merged.batteryPct === previous.batteryPct;
  return isUnchanged ? known : known.map(entry => (entry === previous ? merged : entry));
}

/** Asks for the Bluetooth permission, and scans while the component is mounted and Bluetooth is on. */
export function useDeviceScan(): DeviceScan {
  const {permissions, clock} = useServices();
  const {devices} = useAccount();
  const radioProblem = useAccountSelector(
    state => PROBLEM_BY_BLUETOOTH_STATE[state.devices.bluetoothState],
  );
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [advertisements, setAdvertisements] = useState<Advertisement[]>([]);
  const [failure, setFailure] = useState<ScanFailure | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    permissions.request('bluetooth').then(
      status => setIsGranted(status === 'granted'),
      () => setFailure('failed'),
    );
  }, [permissions, attemptCount]);

  useOnForeground(
    useCallback(async () => {
      if ((await permissions.check('bluetooth')) === 'granted') {
        setIsGranted(true);
      }
    }, [permissions]),
  );

  useEffect(() => {
    if (!isGranted || radioProblem) {
      return undefined;
    }
    setAdvertisements([]);
    setFailure(null);
    setHasTimedOut(false);
    const stopTimeout = clock.startInterval(() => setHasTimedOut(true), SEARCH_TIMEOUT_MS);
    const stopScan = devices.startScan({
      onAdvertisement: received => setAdvertisements(known => mergeAdvertisement(known, received)),
      onFailure: setFailure,
    });
    return () => {
      stopTimeout();
      stopScan();
    };
  }, [clock, devices, isGranted, radioProblem, attemptCount]);

  return {
    advertisements,
    problem: isGranted === false ? 'unauthorized' : (radioProblem ?? failure),
    hasTimedOut,
    restartScan: () => setAttemptCount(attemptCount + 1),
  };
}
