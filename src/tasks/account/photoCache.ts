import type {AccountApi} from '../../api/accountApi';
import type {KeyValueStore} from '../../services/storage';
import {SerialQueue} from '../serialQueue';

interface CachedPhoto {
  dataUri: string;
  updatedAt: string;
}

/** A copy of the account's photo on the phone, so that it shows offline. */
export class PhotoCache {
  private readonly key: string;
  /** Keeps a slow download from overwriting the result of a later sync. */
  private readonly queue = new SerialQueue();

  /** `keyPrefix` is the account's, so that Delete all data removes the copy. */
  constructor(
    private readonly keyValueStore: KeyValueStore,
    keyPrefix: string,
  ) {
    this.key = `${keyPrefix}photo`;
  }

  async readPhoto(): Promise<CachedPhoto | null> {
    const json = await this.keyValueStore.getItem(this.key);
    return json === null ? null : (JSON.parse(json) as CachedPhoto);
  }

  /** Downloads the photo only when the server's differs. Resolves the current photo. */
  syncPhoto(api: AccountApi): Promise<CachedPhoto | null> {
    return this.queue.enqueueOperation(() => this.updatePhoto(api));
  }

  private async updatePhoto(api: AccountApi): Promise<CachedPhoto | null> {
    const {photoUpdatedAt} = await api.getAccount();
    if (photoUpdatedAt === null) {
      await this.keyValueStore.removeMany([this.key]);
      return null;
    }
    const cachedPhoto = await this.readPhoto();
    if (cachedPhoto?.updatedAt === photoUpdatedAt) {
      return cachedPhoto;
    }
    const photo = {dataUri: await api.getPhotoDataUri(), updatedAt: photoUpdatedAt};
    await this.keyValueStore.setItem(this.key, JSON.stringify(photo));
    return photo;
  }
}
