import {createContext, useContext} from 'react';
import {contentWidths, spacing} from '~theme';
import {useIsWide} from '~utils/useIsWide';

/** The key of `contentWidths` that the enclosing screen uses. */
export const ContentWidthContext = createContext('form');

/** Returns the width and gutter that a screen's header, content and footer share. */
export function useContentStyle() {
  const gutter = useIsWide() ? spacing.xxl : spacing.lg;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths[useContext(ContentWidthContext)] + 2 * gutter,
    paddingHorizontal: gutter,
  };
}
