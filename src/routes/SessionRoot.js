import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Column from '~components/Common/Column';
import Logo from '~components/Common/Logo';
import Text from '~components/Common/Text';
import {useAdapters} from '~context/AdaptersContext';
import {SessionContext, UserContext, useSession} from '~context/SessionContext';
import {useAccountQuery} from '~hooks/useAccount';
import {useSessionState} from '~hooks/useSessionState';
import {colors, spacing} from '~theme';
import RootNavigator from './RootNavigator';

const LaunchView = ({query}) => (
  <Column gap="xl" isFlexible style={styles.launch}>
    <Logo size={48} />
    {query.isError ? (
      <>
        <Text color="textOnPrimary" isCentered>
          {query.error.message}
        </Text>
        <Button label="Retry" onPress={() => query.refetch()} />
      </>
    ) : (
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
    )}
  </Column>
);

const UserRoot = () => {
  const {token} = useSession();
  const query = useAccountQuery();
  if (token && !query.data) {
    return <LaunchView query={query} />;
  }
  return (
    <UserContext value={query.data ?? null}>
      <RootNavigator />
    </UserContext>
  );
};

/**
 * Restores the session and loads its user, then shows the navigator.
 * A change of session remounts everything below, so no screen state outlives it.
 *
 * Props: apiBaseUrl, children (mounted inside the session, beside the navigator).
 */
const SessionRoot = ({apiBaseUrl, children}) => {
  const {splash} = useAdapters();
  const session = useSessionState(apiBaseUrl);
  const isRestored = session !== null;

  useEffect(() => {
    if (isRestored) {
      splash.hideSplash();
    }
  }, [isRestored, splash]);

  // Until then the splash covers the window.
  return (
    isRestored && (
      <SessionContext value={session}>
        <QueryClientProvider key={session.token} client={session.queryClient}>
          <UserRoot />
        </QueryClientProvider>
        {children}
      </SessionContext>
    )
  );
};

const styles = StyleSheet.create({
  launch: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.primary,
  },
});

export default SessionRoot;
