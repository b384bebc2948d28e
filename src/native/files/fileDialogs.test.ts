import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {fileDialogs} from './fileDialogs';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {exists: async () => false, mkdir: jest.fn(), mv: jest.fn()},
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

describe('shareFile', () => {
  test('shares a percent-encoded file URL', async () => {
    Share.open.mockResolvedValue({success: true});
    expect(await fileDialogs.shareFile('/cache/run #1.csv', 'text/csv')).toBe('shared');
    expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/run%20%231.csv');
  });

  test('a dismissed sheet resolves cancelled', async () => {
    Share.open.mockResolvedValue({success: false, dismissedAction: true});
    expect(await fileDialogs.shareFile('/cache/run.csv', 'text/csv')).toBe('cancelled');
  });
});

describe('pickFile', () => {
  test('cancellation resolves null', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await fileDialogs.pickFile()).toBeNull();
  });

  test.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE'])('%s rejects', async code => {
    pick.mockRejectedValue({code});
    await expect(fileDialogs.pickFile()).rejects.toEqual({code});
  });

  test('a null name and a null size are accepted', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: null, size: null}]);
    expect(await fileDialogs.pickFile()).toMatchObject({name: 'Selected file', sizeBytes: null});
  });

  test("the copy is in the temporary directory, whatever the file's name", async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: '../backup', size: 10}]);
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/1/copy'}]);
    const path = await (await fileDialogs.pickFile()).copyToTemporaryPath();
    expect(path).toBe('/cache/temporary/picked-file');
    expect(FileSystem.mv).toHaveBeenCalledWith('file:///cache/1/copy', path);
  });

  test('a copy with status error rejects', async () => {
    pick.mockResolvedValue([{uri: 'content://1', name: 'backup', size: 10}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);
    await expect((await fileDialogs.pickFile()).copyToTemporaryPath()).rejects.toThrow('ENOSPC');
  });
});

describe('pickPhoto', () => {
  test.each([{didCancel: true}, {assets: []}])('response %j resolves null', async response => {
    launchImageLibrary.mockResolvedValue(response);
    expect(await fileDialogs.pickPhoto()).toBeNull();
  });

  test.each(['permission', 'others'])('error code %s rejects', async errorCode => {
    launchImageLibrary.mockResolvedValue({errorCode});
    await expect(fileDialogs.pickPhoto()).rejects.toThrow(errorCode);
  });

  test('image/jpg without a size becomes an image/jpeg form part', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.jpg', type: 'image/jpg'}]});
    expect(await fileDialogs.pickPhoto()).toEqual({
      formPart: {uri: 'file:///a.jpg', type: 'image/jpeg', name: 'photo'},
      sizeBytes: null,
    });
  });

  test('a GIF rejects', async () => {
    launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///a.gif', type: 'image/gif'}]});
    await expect(fileDialogs.pickPhoto()).rejects.toThrow('received image/gif');
  });
});
