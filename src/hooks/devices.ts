import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useAccount} from '../contexts/account';
import type {DeviceKind} from '../domain/model/device';
import type {Advertisement} from '../services/sensorSource';

export function usePairDevice(): UseMutationResult<void, Error, Advertisement> {
  const {devices} = useAccount();
  return useMutation({mutationFn: advertisement => devices.pairDevice(advertisement)});
}

export function useForgetDevice(): UseMutationResult<void, Error, DeviceKind> {
  const {devices} = useAccount();
  return useMutation({mutationFn: kind => devices.forgetDevice(kind)});
}
