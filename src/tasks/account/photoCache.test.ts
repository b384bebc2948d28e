import {MemoryKeyValueStore} from '../../../dev/standIns/memoryStores';
import {flushPromises} from '../../../dev/testing/flushPromises';
import {PhotoCache} from './photoCache';

let photoCache;
let api;

beforeEach(() => {
  photoCache = new PhotoCache(new MemoryKeyValueStore(), 'account/');
  api = {
    getAccount: jest.fn().mockResolvedValue({photoUpdatedAt: '2027-01-01T00:00:00Z'}),
    getPhotoDataUri: jest.fn().mockResolvedValue('data:photo'),
  };
});

test('a slow download does not restore a photo that was removed meanwhile', async () => {
  let finishDownload;
  api.getPhotoDataUri.mockReturnValue(new Promise(resolve => (finishDownload = resolve)));
  const firstSync = photoCache.syncPhoto(api);
  await flushPromises();

  api.getAccount.mockResolvedValue({photoUpdatedAt: null});
  const secondSync = photoCache.syncPhoto(api);
  await flushPromises();
  finishDownload('data:photo');
  await Promise.all([firstSync, secondSync]);

  expect(await photoCache.readPhoto()).toBeNull();
});

test('a failed sync does not block the next', async () => {
  api.getAccount.mockRejectedValueOnce(new Error('network is down'));
  await expect(photoCache.syncPhoto(api)).rejects.toThrow('network is down');

  expect(await photoCache.syncPhoto(api)).toMatchObject({dataUri: 'data:photo'});
});
