import {useEffect} from 'react';
import {Platform} from 'react-native';

/** While `isDirty`, a browser asks before it reloads or closes the page. */
export function useUnloadWarning(isDirty) {
  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') {
      return undefined;
    }
    const preventUnload = event => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);
}
