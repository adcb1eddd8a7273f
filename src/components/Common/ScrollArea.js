import {createContext, useCallback, useContext, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {spacing} from '~theme';

const ScrollContext = createContext(null);

/** Returns `scrollToView(view)` of the enclosing ScrollArea, or null outside one. */
export const useScrollToView = () => useContext(ScrollContext);

/**
 * A ScrollView whose form fields can scroll themselves into view.
 *
 * Props: those of ScrollView, contentStyle.
 */
const ScrollArea = ({contentStyle, children, ...props}) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const scrollToView = useCallback(
    view =>
      view.measureLayout(contentRef.current, (_, top) =>
        scrollRef.current?.scrollTo({y: Math.max(top - spacing.lg, 0)}),
      ),
    [],
  );
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
};

export default ScrollArea;
