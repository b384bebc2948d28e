import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary, type ImageLibraryOptions} from 'react-native-image-picker';
import Share from 'react-native-share';
import type {FileDialogs, PickedFile, PickedPhoto} from '../../services/files';
import {temporaryFiles} from './temporaryFiles';

/** The provider's file name is untrusted, so it never becomes part of a path. */
const PICKED_FILE_NAME = 'picked-file';

// A `quality` below 1 re-encodes the photo, which converts HEIC to JPEG.
const PHOTO_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  maxWidth: 1024,
  maxHeight: 1024,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

async function copyToTemporaryPath(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: PICKED_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = await temporaryFiles.createPath(PICKED_FILE_NAME);
  await FileSystem.mv(copy.localUri, path);
  return path;
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    const [{uri, name, size}] = await pick();
    return {
      name: name ?? 'Selected file',
      sizeBytes: size,
      copyToTemporaryPath: () => copyToTemporaryPath(uri),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function pickPhoto(): Promise<PickedPhoto | null> {
  const {assets, errorCode} = await launchImageLibrary(PHOTO_OPTIONS);
  if (errorCode !== undefined) {
    throw new Error(`launchImageLibrary failed with errorCode "${errorCode}"`);
  }
  const asset = assets?.[0];
  if (asset?.uri === undefined) {
    return null;
  }
  // iOS reports the nonstandard type "image/jpg".
  const type = asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  if (type !== 'image/jpeg' && type !== 'image/png') {
    throw new Error(`photo type must be image/jpeg or image/png, received ${type}`);
  }
  // React Native's FormData takes a file reference where the standard one takes a Blob.
  const formPart = {uri: asset.uri, type, name: 'photo'} as unknown as Blob;
  return {formPart, sizeBytes: asset.fileSize ?? null};
}

export const fileDialogs: FileDialogs = {
  async shareFile(path, mimeType) {
    const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    const {success} = await Share.open({url, type: mimeType, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  },
  pickFile,
  pickPhoto,
};
