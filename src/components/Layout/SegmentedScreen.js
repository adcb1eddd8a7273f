import {useNavigation, useRoute} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import SegmentedControl from '~components/Common/SegmentedControl';
import {spacing} from '~theme';
import ConnectionNotice from './ConnectionNotice';
import Content from './Content';
import {getReadableData} from './QueryView';
import Screen from './Screen';
import {useContentStyle} from './useContentStyle';

// Outside the views, so that it keeps the keyboard focus when one replaces another.
const ViewControl = props => (
  <View style={[useContentStyle(), styles.control]}>
    <SegmentedControl {...props} />
  </View>
);

/**
 * A Screen with several views of one query. The route param `view` holds the current one.
 *
 * Props:
 * - query, and those of Screen
 * - views: SegmentedControl options with `renderView(data, header)`, which returns a Content that starts with `header`
 */
const SegmentedScreen = ({query, views, ...props}) => {
  const navigation = useNavigation();
  const {params} = useRoute();
  const data = getReadableData(query);
  const {value, renderView} =
    views.find(view => view.value === params?.view) ?? views[0];
  const header = <ConnectionNotice query={query} />;
  return (
    <Screen {...props}>
      {data && (
        <ViewControl
          label={props.title}
          options={views}
          value={value}
          onChange={view => navigation.setParams({view})}
        />
      )}
      {data ? renderView(data, header) : <Content query={query} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  control: {paddingTop: spacing.md, paddingBottom: spacing.xs},
});

export default SegmentedScreen;
