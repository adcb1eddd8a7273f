import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import EmptyState from '~components/Common/EmptyState';
import {useIsOnline} from '~context/ConnectionContext';
import Content from './Content';
import ScreenFrame from './ScreenFrame';
import ScreenTitle from './ScreenTitle';

/** Shown in place of a screen of the root stack that failed to render. */
const ErrorScreen = () => {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const resetNavigation = () => {
    // Cached data may be the cause. Offline it cannot be fetched again, so it stays.
    if (isOnline) {
      queryClient.removeQueries({type: 'inactive'});
    }
    navigation.reset({routes: [{name: navigation.getState().routeNames[0]}]});
  };

  return (
    <ScreenFrame
      header={<ScreenTitle title="Something went wrong" />}
      width="form">
      <Content>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="This screen could not be shown"
          message="Everything that you saved is safe. If this happens again, tell your agency."
          action={{label: 'Back to start', onPress: resetNavigation}}
        />
      </Content>
    </ScreenFrame>
  );
};

export default ErrorScreen;
