import {useNavigation, useRoute} from '@react-navigation/native';
import SegmentedControl from '~components/Common/SegmentedControl';
import ConnectionNotice from './ConnectionNotice';
import Content from './Content';
import {getReadableData} from './QueryView';
import Screen from './Screen';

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
  const header = (
    <>
      <ConnectionNotice query={query} />
      <SegmentedControl
        label={props.title}
        options={views}
        value={value}
        onChange={view => navigation.setParams({view})}
      />
    </>
  );
  return (
    <Screen {...props}>
      {data ? renderView(data, header) : <Content query={query} />}
    </Screen>
  );
};

export default SegmentedScreen;
