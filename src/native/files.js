import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

const {fs} = BlobUtil;
let temporaryDirectoryCount = 0;

// iOS moves these directories on an update, so a file is found by its name and no path is stored.
const getStorageRoot = () => `${fs.dirs.DocumentDir}/invoices`;
const getTemporaryRoot = () => `${fs.dirs.CacheDir}/downloads`;
const getStoragePath = name => `${getStorageRoot()}/${name}`;

function generateTemporaryDirectory() {
  temporaryDirectoryCount += 1;
  return `${getTemporaryRoot()}/${Date.now()}-${temporaryDirectoryCount}`;
}

/** On Android `unlink` rejects a path that does not exist. */
async function removeDirectory(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

async function createStorageRoot() {
  await fs.mkdir(getStorageRoot()).catch(error => {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  });
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(getStorageRoot());
  }
}

/** Header names have the server's case on Android, and are capitalised on iOS. */
function readMediaType(headers) {
  const name = Object.keys(headers).find(key => /^content-type$/i.test(key));
  return headers[name]?.split(';')[0];
}

/** A file of this adapter is `{name, type, path}`. */
export const files = {
  async fetchFile({url, headers, name, signal, onProgress}) {
    // The library also saves the body of an HTTP error, so a download starts as a temporary file.
    const directory = generateTemporaryDirectory();
    const path = `${directory}/${name}`;
    const task = BlobUtil.config({path})
      .fetch('GET', url, headers)
      .progress(onProgress);
    // On Android the library's `timeout` does not limit reading into a file.
    signal.addEventListener('abort', () => task.cancel());
    try {
      const response = await task;
      const info = response.info();
      const type = readMediaType(info.headers);
      return {
        status: info.status,
        body: type === 'application/json' ? await response.json() : null,
        file: {name, type, path},
      };
    } catch (error) {
      await removeDirectory(directory);
      throw error;
    }
  },

  async storeFile(file) {
    const path = getStoragePath(file.name);
    await createStorageRoot();
    await fs.mv(file.path, path);
    return {...file, path};
  },

  async findFile({name, type}) {
    const path = getStoragePath(name);
    return (await fs.exists(path)) ? {name, type, path} : null;
  },

  /** Shares a copy, because the Android file provider exposes only the cache directory. */
  async shareFile(file) {
    const directory = generateTemporaryDirectory();
    const path = `${directory}/${file.name}`;
    await fs.mkdir(directory);
    await fs.cp(file.path, path);
    await files.saveFile({...file, path});
  },

  /** Opens the share sheet for a temporary file; its targets include the device's storage apps. */
  saveFile: ({path, type}) =>
    Share.open({url: `file://${path}`, type, failOnCancel: false}),

  clearFiles: () =>
    Promise.all([getStorageRoot(), getTemporaryRoot()].map(removeDirectory)),
};
