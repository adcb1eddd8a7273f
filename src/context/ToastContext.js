import {createContext, useContext, useEffect, useState} from 'react';
import Toast from 'react-native-toast-message';

const DURATION_MS = 5000;
const ERROR_DURATION_MS = 10_000;

const ToastContext = createContext(null);

/**
 * Shows a toast from an effect, after the render that requested it. A sheet that
 * closes in that render has then unmounted its ToastHost, and the root one takes the toast.
 */
export const ToastProvider = ({children}) => {
  const [toast, setToast] = useState(null);
  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return undefined;
    }
    const hideToast = () => setToast(null);
    Toast.show({
      type: 'message',
      props: {...toast, hideToast},
      autoHide: false,
    });
    const timer = setTimeout(
      hideToast,
      toast.tone === 'danger' ? ERROR_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return <ToastContext value={setToast}>{children}</ToastContext>;
};

/** Returns `showToast({message, tone, action: {label, onPress}})`; `tone` is success, danger or info. Null hides it. */
export const useToast = () => useContext(ToastContext);
