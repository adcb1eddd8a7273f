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
  splash: {hideSplash: () => document.getElementById('splash')?.remove()},
};
