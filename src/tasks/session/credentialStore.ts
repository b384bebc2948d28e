import type {Services} from '../../services';
import type {AccountIdentity} from '../account/openAccount';

const IDENTITY_KEY = 'identity';

/**
 * Keeps the token in the keychain, and the identity in ordinary storage. The identity alone opens
 * the runner's data, so a keychain that fails or is not restored to a new phone hides no run, and a
 * keychain entry that survives a reinstall restores no session.
 */
export class CredentialStore {
  private token: string | null = null;

  constructor(
    private readonly services: Pick<Services, 'keyValueStore' | 'secureStore' | 'crashReporter'>,
  ) {}

  async readIdentity(): Promise<AccountIdentity | null> {
    const json = await this.services.keyValueStore.getItem(IDENTITY_KEY);
    return json === null ? null : (JSON.parse(json) as AccountIdentity);
  }

  /** Resolves null when there is no token, or the keychain fails; the next call tries it again. */
  async readToken(): Promise<string | null> {
    this.token ??= await this.services.secureStore.read().catch(this.reportKeychainError);
    return this.token;
  }

  async saveCredentials({email, authSubject}: AccountIdentity, token: string): Promise<void> {
    // The previous token goes first, so that a failed write cannot pair it with this identity.
    await this.clearToken();
    await this.services.keyValueStore.setItem(IDENTITY_KEY, JSON.stringify({email, authSubject}));
    await this.saveToken(token);
  }

  /** When the keychain fails, the token lasts until the process ends. */
  async saveToken(token: string): Promise<void> {
    this.token = token;
    await this.services.secureStore.write(token).catch(this.reportKeychainError);
  }

  async clearToken(): Promise<void> {
    await this.services.secureStore.clear().catch(this.reportKeychainError);
    this.token = null;
  }

  async clearCredentials(): Promise<void> {
    await this.services.keyValueStore.removeMany([IDENTITY_KEY]);
    await this.clearToken();
  }

  private readonly reportKeychainError = (error: unknown): null => {
    this.services.crashReporter.reportError(error, 'keychain');
    return null;
  };
}
