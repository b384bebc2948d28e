import type {User} from '../../domain/model/profile';
import type {Database} from '../schema';

const USER_COLUMNS = [
  'id',
  'authSubject',
  'heightCm',
  'weightKg',
  'birthYear',
  'maxHr',
  'units',
  'createdAt',
] as const;

export async function getUser(database: Database): Promise<User | null> {
  return (await database.selectFrom('users').select(USER_COLUMNS).executeTakeFirst()) ?? null;
}

/** Rejects before onboarding has saved a user. */
export function requireUser(database: Database): Promise<User> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new Error('users is empty: call saveUser first'));
}

/** A file holds one user, so this replaces the stored one. */
export async function saveUser(database: Database, user: User): Promise<void> {
  await database
    .insertInto('users')
    .values({...user, rowKey: 1})
    .onConflict(conflict => conflict.column('rowKey').doUpdateSet(user))
    .execute();
}
