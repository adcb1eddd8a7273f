import {useNavigation} from '@react-navigation/native';
import ListRow from '~components/Common/ListRow';

/**
 * A ListRow that opens a screen.
 *
 * Props: screen (its name), and those of ListRow.
 */
const ScreenRow = ({screen, ...props}) => {
  const navigation = useNavigation();
  return <ListRow onPress={() => navigation.navigate(screen)} {...props} />;
};

export default ScreenRow;
