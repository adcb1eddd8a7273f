import {calendar} from './calendar';
import DatePicker from './DatePicker';
import {files} from './files';
import {network} from './network';
import PdfViewer from './PdfViewer';
import {tokenStorage} from './tokenStorage';

export const browserAdapters = {
  calendar,
  DatePicker,
  files,
  network,
  PdfViewer,
  tokenStorage,
  sharing: {
    async shareText(text) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    },
  },
  splash: {
    // Until their fonts have loaded, icons are empty boxes and text is in a fallback font.
    async hideSplash() {
      await Promise.allSettled([...document.fonts].map(font => font.load()));
      document.getElementById('splash')?.remove();
    },
  },
};
