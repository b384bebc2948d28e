import {fromByteArray} from 'base64-js';
import * as sdk from './generated';
import type {AccountResponse, TokenResponse} from './generated';
import {type Client, createClient} from './generated/client';

const REQUEST_TIMEOUT_MS = 10_000;

/** The server's routes. A failed call rejects with an error that `classifyApiError` understands. */
export class AccountApi {
  private readonly client: Client;

  /** With a null token the request goes out unauthenticated, and the server answers 401. */
  constructor(baseUrl: string, getToken: () => Promise<string | null>) {
    this.client = createClient({
      baseURL: baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      throwOnError: true,
      auth: async () => (await getToken()) ?? undefined,
    });
  }

  async startSignIn(email: string): Promise<void> {
    await sdk.startSignIn({client: this.client, body: {email}});
  }

  async verifyCode(email: string, code: string): Promise<TokenResponse> {
    return (await sdk.verifyCode({client: this.client, body: {email, code}})).data;
  }

  async refreshToken(): Promise<TokenResponse> {
    return (await sdk.refreshToken({client: this.client})).data;
  }

  async revokeToken(token: string): Promise<void> {
    await sdk.signOut({client: this.client, auth: token});
  }

  async getAccount(): Promise<AccountResponse> {
    return (await sdk.getAccount({client: this.client})).data;
  }

  async deleteAccount(): Promise<void> {
    await sdk.deleteAccount({client: this.client});
  }

  async uploadPhoto(file: Blob): Promise<void> {
    // On a phone `file` is a {uri, type, name} object, which the default serializer would stringify.
    const form = new FormData();
    form.append('file', file);
    await sdk.uploadPhoto({client: this.client, body: {file}, bodySerializer: () => form});
  }

  async getPhotoDataUri(): Promise<string> {
    const {data} = await sdk.getPhoto({client: this.client, responseType: 'arraybuffer'});
    return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data as unknown as ArrayBuffer))}`;
  }

  async deletePhoto(): Promise<void> {
    await sdk.deletePhoto({client: this.client});
  }
}
