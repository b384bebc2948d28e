import fs from 'node:fs';
import {Dirs} from 'react-native-file-access';
import {temporaryFiles} from './temporaryFiles';

// Real files, with the stricter behaviour of the two platforms for each method.
jest.mock('react-native-file-access', () => {
  const {existsSync, mkdtempSync, promises} = require('node:fs');
  return {
    Dirs: {CacheDir: mkdtempSync(`${require('node:os').tmpdir()}/instep-`)},
    FileSystem: {
      exists: async path => existsSync(path),
      mkdir: promises.mkdir,
      stat: promises.stat,
      writeFile: promises.writeFile,
      appendFile: (path, text) => promises.access(path).then(() => promises.appendFile(path, text)),
      unlink: path => promises.rm(path, {recursive: true}),
    },
  };
});

afterAll(() => fs.rmSync(Dirs.CacheDir, {recursive: true}));

test('appendText creates a missing file, then appends to it', async () => {
  const path = await temporaryFiles.createPath('run.csv');
  await temporaryFiles.appendText(path, 'a');
  await temporaryFiles.appendText(path, 'é');
  expect(fs.readFileSync(path, 'utf8')).toBe('aé');
});

test('getSizeBytes counts bytes, not characters', async () => {
  const path = await temporaryFiles.createPath('run.csv');
  await temporaryFiles.appendText(path, 'aé');

  expect(await temporaryFiles.getSizeBytes(path)).toBe(3);
});

test('createPath removes an earlier file of the same name', async () => {
  await temporaryFiles.appendText(await temporaryFiles.createPath('run.csv'), 'a');
  expect(fs.existsSync(await temporaryFiles.createPath('run.csv'))).toBe(false);
});

test('removing a missing file resolves', async () => {
  await expect(temporaryFiles.remove(`${Dirs.CacheDir}/missing`)).resolves.toBeUndefined();
});

test('removeAll leaves no file, and can be repeated', async () => {
  await temporaryFiles.appendText(await temporaryFiles.createPath('run.csv'), 'a');
  await temporaryFiles.removeAll();
  await temporaryFiles.removeAll();
  expect(fs.readdirSync(Dirs.CacheDir)).toEqual([]);
});
