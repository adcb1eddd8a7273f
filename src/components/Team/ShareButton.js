import Button from '~components/Common/Button';
import {useAdapters} from '~context/AdaptersContext';
import {useToast} from '~context/ToastContext';

/**
 * Hands a message with a code to the share sheet, or to the clipboard in a browser.
 *
 * Props: text, and those of Button.
 */
const ShareButton = ({text, ...props}) => {
  const {sharing} = useAdapters();
  const showToast = useToast();

  const shareText = async () => {
    try {
      if ((await sharing.shareText(text)) === 'copied') {
        showToast({message: 'Copied. Paste it into a message.'});
      }
    } catch {
      showToast({
        tone: 'danger',
        message: 'This could not be shared. Select the code and copy it.',
      });
    }
  };

  return (
    <Button
      label="Share"
      icon="share-variant-outline"
      onPress={shareText}
      {...props}
    />
  );
};

export default ShareButton;
