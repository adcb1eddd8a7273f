import {Platform} from 'react-native';

const DIRECTORY = Symbol('directory');

/**
 * Returns a fake of react-native-blob-util's native module that makes real HTTP requests.
 * `device.files` maps paths to their content. Its failures follow the library's Java and Objective-C sources.
 */
export function createFakeBlobUtil(device) {
  const getParent = path => path.slice(0, path.lastIndexOf('/'));

  function createDirectories(path) {
    for (let directory = path; directory; directory = getParent(directory)) {
      device.files.set(directory, DIRECTORY);
    }
  }

  function copyFile(source, target, callback) {
    const isTargetTaken = Platform.OS === 'ios' && device.files.has(target);
    if (
      isTargetTaken ||
      !device.files.has(source) ||
      !device.files.has(getParent(target))
    ) {
      return callback(`Copy failed: source=${source}, target=${target}`);
    }
    device.files.set(target, device.files.get(source));
    return callback(null, true);
  }

  return {
    getConstants: () => ({DocumentDir: '/documents', CacheDir: '/cache'}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    enableProgressReport: jest.fn(),
    cancelRequest: jest.fn(),
    excludeFromBackupKey: jest.fn(),
    fetchBlobForm: jest.fn(),
    fetchBlob: jest.fn(
      async ({path}, taskId, method, url, headers, body, callback) => {
        try {
          const response = await fetch(url, {method, headers});
          createDirectories(getParent(path));
          device.files.set(path, Buffer.from(await response.arrayBuffer()));
          const headerName = Platform.select({
            ios: 'Content-Type',
            android: 'content-type',
          });
          callback(null, 'path', path, {
            status: response.status,
            headers: {[headerName]: response.headers.get('content-type')},
          });
        } catch (error) {
          callback(error.message);
        }
      },
    ),
    readFile: async path => device.files.get(path).toString(),
    exists: (path, callback) => callback(device.files.has(path)),
    async mkdir(path) {
      if (device.files.has(path)) {
        throw Object.assign(new Error(`path exists: path=${path}`), {
          code: 'EEXIST',
        });
      }
      createDirectories(path);
    },
    cp: copyFile,
    mv: jest.fn((source, target, callback) =>
      copyFile(source, target, error =>
        callback(error, !error && device.files.delete(source)),
      ),
    ),
    unlink(path, callback) {
      if (Platform.OS === 'android' && !device.files.has(path)) {
        return callback(`Failed to delete '${path}'`);
      }
      [...device.files.keys()]
        .filter(key => `${key}/`.startsWith(`${path}/`))
        .forEach(key => device.files.delete(key));
      return callback(null);
    },
  };
}
