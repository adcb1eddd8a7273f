import {Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {calendar} from './calendar';
import DatePicker from './DatePicker';
import {files} from './files';
import {createNetwork} from './network';
import PdfViewer from './PdfViewer';
import {tokenStorage} from './tokenStorage';

export function createPhoneAdapters(apiBaseUrl) {
  return {
    calendar,
    DatePicker,
    files,
    network: createNetwork(apiBaseUrl),
    PdfViewer,
    tokenStorage,
    sharing: {
      async shareText(message) {
        await Share.share({message});
        return 'shared';
      },
    },
    splash: {hideSplash: () => BootSplash.hide({fade: true})},
  };
}
