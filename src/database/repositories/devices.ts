import type {Device, DeviceKind} from '../../domain/model/device';
import type {Database} from '../schema';

export function listDevices(database: Database): Promise<Device[]> {
  return database.selectFrom('devices').selectAll().orderBy('kind').execute();
}

/** Replaces the stored device of the same `kind`. */
export async function saveDevice(database: Database, device: Device): Promise<void> {
  await database.replaceInto('devices').values(device).execute();
}

export async function deleteDevice(database: Database, kind: DeviceKind): Promise<void> {
  await database.deleteFrom('devices').where('kind', '=', kind).execute();
}
