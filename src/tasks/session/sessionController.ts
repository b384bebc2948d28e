import {AccountApi} from '../../api/accountApi';
import type {TokenResponse} from '../../api/generated';
import {DatabaseOpenError, type DatabaseOpenFailure} from '../../database/openDatabase';
import type {Services} from '../../services';
import type {Unsubscribe} from '../../services/unsubscribe';
import {openAccount, type Account, type AccountIdentity} from '../account/openAccount';
import {ListenerSet} from '../listenerSet';
import {CredentialStore} from './credentialStore';

export type StorageFailure = DatabaseOpenFailure | 'cleanupFailed';

export interface ReadySession {
  status: 'ready';
  account: Account;
  /** Differs each time that an account is opened. */
  generation: number;
  /** True from a deletion on another phone until the runner has seen the notice. */
  isDeletedRemotely: boolean;
}

export type SessionState =
  | {status: 'loading'}
  | {status: 'signedOut'}
  | {status: 'storageFailed'; reason: StorageFailure}
  | ReadySession;

/**
 * Who is signed in, and their open account. It lives outside React, because Android destroys the
 * component tree with its activity while a run continues.
 */
export class SessionController {
  readonly api: AccountApi;
  private readonly credentials: CredentialStore;
  private readonly listeners = new ListenerSet();
  private state: SessionState = {status: 'loading'};
  private generation = 0;
  private isDeletingAccount = false;
  private unregisterPush: Unsubscribe | null = null;

  constructor(private readonly services: Services) {
    this.credentials = new CredentialStore(services);
    this.api = new AccountApi(services.appInfo.apiBaseUrl, () => this.credentials.readToken());
    services.pushGateway.onMessage(message => {
      if (message.type === 'accountDeleted') {
        this.handleRemoteDeletion();
      }
    });
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => this.listeners.add(listener);

  /** Opens the account that was signed in last. Needs no network, and never rejects. */
  async restoreSession(): Promise<void> {
    this.setState({status: 'loading'});
    try {
      const identity = await this.credentials.readIdentity();
      if (identity === null) {
        this.setState({status: 'signedOut'});
      } else {
        await this.openIdentity(identity);
      }
    } catch (error) {
      this.showStorageFailure(error);
    }
  }

  /** Signing in again to the open account replaces only its token. */
  async signIn({token, email, authSubject}: TokenResponse): Promise<void> {
    const identity = {email, authSubject};
    await this.credentials.saveCredentials(identity, token);
    if (this.getAccount()?.email === email) {
      await this.registerPush();
      return;
    }
    await this.getAccount()?.close();
    await this.openIdentity(identity).catch(error => this.showStorageFailure(error));
  }

  async hasToken(): Promise<boolean> {
    return (await this.credentials.readToken()) !== null;
  }

  /** Extends the token's 30 days. Resolves false when there is no token to extend. */
  async renewToken(): Promise<boolean> {
    const previousToken = await this.credentials.readToken();
    if (previousToken === null) {
      return false;
    }
    const {token} = await this.api.refreshToken();
    // The runner may have signed out, or in to another account, during the request.
    if ((await this.credentials.readToken()) === previousToken) {
      await this.credentials.saveToken(token);
      await this.registerPush();
    }
    return true;
  }

  /** Keeps the account's runs and settings. Works offline, where the token is left to expire. */
  async signOut(): Promise<void> {
    const token = await this.credentials.readToken();
    await this.endSession(account => account.close());
    if (token !== null) {
      this.api.revokeToken(token).catch(() => {});
    }
  }

  /** Works offline. The runner stays signed in, with an empty account. */
  async deleteAllData(): Promise<void> {
    try {
      await this.getAccount()?.deleteAllData();
    } catch (error) {
      this.showStorageFailure(error, 'cleanupFailed');
      return;
    }
    await this.restoreSession();
  }

  /** Rejects, with nothing deleted on the phone, when the server does not confirm. */
  async deleteAccount({includesLocalData}: {includesLocalData: boolean}): Promise<void> {
    this.isDeletingAccount = true;
    try {
      await this.api.deleteAccount();
      await this.endSession(account =>
        includesLocalData ? account.deleteAllData() : account.close(),
      );
    } finally {
      this.isDeletingAccount = false;
    }
  }

  dismissRemoteDeletion(): void {
    if (this.state.status === 'ready') {
      this.setState({...this.state, isDeletedRemotely: false});
    }
  }

  private getAccount(): Account | null {
    return this.state.status === 'ready' ? this.state.account : null;
  }

  private async openIdentity(identity: AccountIdentity): Promise<void> {
    const account = await openAccount(this.services, identity);
    this.generation += 1;
    this.setState({
      status: 'ready',
      account,
      generation: this.generation,
      isDeletedRemotely: false,
    });
    await this.registerPush();
  }

  private async endSession(releaseAccount: (account: Account) => Promise<void>): Promise<void> {
    const account = this.getAccount();
    try {
      if (account) {
        await releaseAccount(account);
      }
      await this.credentials.clearCredentials();
      this.setState({status: 'signedOut'});
    } catch (error) {
      this.showStorageFailure(error, 'cleanupFailed');
    }
    await this.registerPush();
  }

  /** Follows the current token; with none, it only unregisters. */
  private async registerPush(): Promise<void> {
    const token = await this.credentials.readToken();
    this.unregisterPush?.();
    this.unregisterPush = token === null ? null : this.services.pushGateway.register(token);
  }

  private async handleRemoteDeletion(): Promise<void> {
    if (this.state.status !== 'ready' || this.isDeletingAccount) {
      return;
    }
    this.setState({...this.state, isDeletedRemotely: true});
    await this.credentials.clearToken();
    await this.registerPush();
  }

  private showStorageFailure(error: unknown, defaultReason: StorageFailure = 'unreadable'): void {
    this.services.crashReporter.reportError(error, 'session');
    this.setState({
      status: 'storageFailed',
      reason: error instanceof DatabaseOpenError ? error.reason : defaultReason,
    });
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.emit();
  }
}
