import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {databaseFiles} from './databaseFiles';

const mockNative = {open: jest.fn(), close: jest.fn(), executeAsync: jest.fn()};

// The library's queue and result mapping are real. Only its hybrid object is a mock.
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () => ({
      init: () => {},
      open: (...args) => mockNative.open(...args),
      close: (...args) => mockNative.close(...args),
      executeAsync: (...args) => mockNative.executeAsync(...args),
    }),
  },
}));
jest.mock('react-native-file-access', () => ({
  Dirs: {DocumentDir: '/files', LibraryDir: '/Library'},
  FileSystem: {exists: jest.fn(), unlink: jest.fn()},
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.executeAsync.mockImplementation(async () => ({results: [], rowsAffected: 0}));
});

describe('an open connection', () => {
  let connection;
  beforeEach(async () => {
    connection = await databaseFiles.open('a.sqlite');
  });
  afterEach(() => connection.close());

  test('returns the rows', async () => {
    mockNative.executeAsync.mockResolvedValueOnce({results: [{hr: null}], rowsAffected: 1});
    expect(await connection.execute('DELETE FROM s WHERE t = ? RETURNING hr', [1])).toEqual({
      rows: [{hr: null}],
    });
  });

  test('runs the next statement after a failed one', async () => {
    mockNative.executeAsync.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(connection.execute('COMMIT')).rejects.toThrow('disk is full');
    expect(await connection.execute('ROLLBACK')).toEqual({rows: []});
  });

  test('makes a second open of the file reject', async () => {
    await expect(databaseFiles.open('a.sqlite')).rejects.toThrow('already open');
  });
});

test('close waits for queued statements, which run in call order', async () => {
  const connection = await databaseFiles.open('a.sqlite');
  await Promise.all([
    connection.execute('BEGIN'),
    connection.execute('COMMIT'),
    connection.close(),
  ]);
  expect(mockNative.executeAsync.mock.calls.map(([, sql]) => sql)).toEqual(['BEGIN', 'COMMIT']);
  expect(mockNative.close).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', '/files/accounts'],
  ['ios', '/Library/Application Support/accounts'],
])('on %s, remove deletes the existing files in %s', async (os, directory) => {
  jest.replaceProperty(Platform, 'OS', os);
  const expectedPaths = [`${directory}/a.sqlite-wal`, `${directory}/a.sqlite`];
  FileSystem.exists.mockImplementation(async path => expectedPaths.includes(path));
  await databaseFiles.remove('a.sqlite');
  expect(FileSystem.unlink.mock.calls.flat()).toEqual(expectedPaths);
});
