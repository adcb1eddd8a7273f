import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {saveBlob} from './saveBlob';

// IndexedDB, because Cache Storage is absent on plain-HTTP origins. Each value has one character per byte.
const storage = createAsyncStorage('curashift.files');

/** A file of this adapter is a File. */
export const files = {
  async fetchFile({url, headers, name, signal, onProgress}) {
    const {status, data: blob} = await axios.get(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: onProgress,
    });
    const [type] = blob.type.split(';');
    return {
      status,
      body: type === 'application/json' ? JSON.parse(await blob.text()) : null,
      file: new File([blob], name, {type}),
    };
  },

  async storeFile(file) {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const characters = Array.from(bytes, byte => String.fromCharCode(byte));
    await storage.setItem(file.name, characters.join(''));
    return file;
  },

  async findFile({name, type}) {
    const text = await storage.getItem(name);
    if (text === null) {
      return null;
    }
    const bytes = Uint8Array.from(text, character => character.charCodeAt(0));
    return new File([bytes], name, {type});
  },

  async shareFile(file) {
    const shareData = {files: [file]};
    if (!navigator.canShare?.(shareData)) {
      return files.saveFile(file);
    }
    return navigator.share(shareData).catch(error => {
      // AbortError means that the user closed the share dialog.
      if (error.name !== 'AbortError') {
        throw error;
      }
    });
  },

  saveFile: async file => saveBlob(file, file.name),

  clearFiles: () => storage.clear(),
};
