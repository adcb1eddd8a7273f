import {useState} from 'react';
import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useAdapters} from '~context/AdaptersContext';
import {useToast} from '~context/ToastContext';
import {useInvoicePdf} from '~hooks/useDocuments';
import {RequestError} from '~utils/RequestError';

const Hint = props => <Text variant="meta" isCentered {...props} />;

const DownloadError = ({error, onRetry}) => (
  <Row>
    <Text variant="meta" color="danger" role="alert" isFlexible>
      {error instanceof RequestError
        ? `The PDF was not downloaded. ${error.message}`
        : 'The PDF could not be saved on this device. Free up some space.'}
    </Text>
    <Button variant="link" label="Retry" onPress={() => onRetry()} />
  </Row>
);

const PdfButtons = ({invoice}) => {
  const {files, PdfViewer} = useAdapters();
  const showToast = useToast();
  const {file, error, isLoading, retry} = useInvoicePdf(invoice);
  const [openFile, setOpenFile] = useState(null);

  const sharePdf = () =>
    files
      .shareFile(file)
      .catch(() =>
        showToast({tone: 'danger', message: 'The PDF could not be shared.'}),
      );

  return (
    <>
      {error && <DownloadError error={error} onRetry={retry} />}
      {file === null && (
        <Hint>This PDF has not been downloaded. It needs a connection.</Hint>
      )}
      <Row align="stretch">
        <Button
          isFlexible
          variant="secondary"
          icon="share-variant-outline"
          label="Share"
          isDisabled={!file}
          onPress={sharePdf}
        />
        <Button
          isFlexible
          icon="file-pdf-box"
          label="Open PDF"
          isLoading={isLoading}
          isDisabled={!file && !isLoading}
          onPress={() => setOpenFile(file)}
        />
      </Row>
      {openFile && (
        <PdfViewer file={openFile} onClose={() => setOpenFile(null)} />
      )}
    </>
  );
};

/**
 * Downloads an invoice's PDF on mount, and offers Share and Open PDF. It belongs in a Footer.
 *
 * Props: invoice (`id`, `number`, `status`, `isPartial`).
 */
const InvoicePdfActions = ({invoice}) => {
  if (invoice.status === 'draft') {
    return <Hint>The PDF follows when this invoice is issued.</Hint>;
  }
  if (invoice.isPartial) {
    return (
      <Hint>
        The PDF also has lines of other units. Ask your institution’s admin for
        it.
      </Hint>
    );
  }
  return <PdfButtons invoice={invoice} />;
};

export default InvoicePdfActions;
