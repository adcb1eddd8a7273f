import {useEffect} from 'react';

/**
 * Opens a PDF in a new tab, in the browser's own viewer. The object URL is not
 * revoked, because the viewer reads it again to save or print.
 *
 * Props: file, onClose.
 */
const PdfViewer = ({file, onClose}) => {
  useEffect(() => {
    window.open(URL.createObjectURL(file));
    onClose();
  }, [file, onClose]);
  return null;
};

export default PdfViewer;
