import {useIsFocused} from '@react-navigation/native';
import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

const RecoverFocusContext = createContext(undefined);

/** Returns the keyboard focus to the screen when the caller, which held it, unmounts. */
export function useFocusRecovery() {
  const recoverFocus = useContext(RecoverFocusContext);
  useEffect(() => recoverFocus, [recoverFocus]);
}

/**
 * Wraps a screen in a browser. The screen takes the keyboard focus when it opens, and gives
 * it back to the last focused control when the user returns. A phone's navigator does this itself.
 */
const FocusScope = ({children}) => {
  const isFocused = useIsFocused();
  const scopeRef = useRef(null);
  const controlRef = useRef(null);

  const focusScreen = useCallback(() => {
    const control = controlRef.current;
    const isFocusable = control?.isConnected && !control.disabled;
    (isFocusable ? control : scopeRef.current)?.focus({preventScroll: true});
  }, []);

  const recoverFocus = useCallback(() => {
    const document = scopeRef.current?.ownerDocument;
    if (document && document.activeElement === document.body) {
      focusScreen();
    }
  }, [focusScreen]);

  // React also bubbles the events of a Sheet, which is outside the scope in the document.
  const rememberControl = ({target, currentTarget}) => {
    if (currentTarget.contains(target)) {
      controlRef.current = target;
    }
  };

  useEffect(() => {
    if (isFocused) {
      focusScreen();
    }
  }, [focusScreen, isFocused]);

  return (
    <View
      ref={scopeRef}
      role="main"
      tabIndex={-1}
      style={[styles.scope, !isFocused && styles.hidden]}
      onFocus={rememberControl}>
      <RecoverFocusContext value={recoverFocus}>{children}</RecoverFocusContext>
    </View>
  );
};

const styles = StyleSheet.create({
  scope: {flex: 1, outlineStyle: 'solid', outlineWidth: 0},
  // An inactive tab stays behind the active one, where the Tab key would reach it.
  hidden: {contentVisibility: 'hidden'},
});

export default Platform.OS === 'web' ? FocusScope : Fragment;
