import {StyleSheet} from 'react-native';
import ScrollArea from '~components/Common/ScrollArea';
import QueryView from './QueryView';
import {useScrollProps} from './useScrollProps';

/**
 * The scrolling body of a screen, with a gap between its children.
 *
 * Props: query. With it, `children` is a function of the data, as in QueryView, and the body pulls to refresh.
 */
const Content = ({query, children}) => {
  const {contentStyle, refreshControl} = useScrollProps();
  return (
    <ScrollArea
      style={styles.content}
      contentStyle={contentStyle}
      refreshControl={query && refreshControl}>
      {query ? <QueryView query={query}>{children}</QueryView> : children}
    </ScrollArea>
  );
};

const styles = StyleSheet.create({content: {flex: 1}});

export default Content;
