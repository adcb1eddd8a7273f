import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useQueryClient} from '@tanstack/react-query';
import {useContext, useState} from 'react';
import {RefreshControl} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, spacing} from '~theme';
import {useContentStyle} from './useContentStyle';

/** Returns the padding of a screen's scrolling content, and a pull-to-refresh control that refetches the screen's queries. */
export function useScrollProps() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();

  const refetchQueries = async () => {
    setIsRefreshing(true);
    await queryClient.refetchQueries({type: 'active'});
    setIsRefreshing(false);
  };

  return {
    contentStyle: {
      ...useContentStyle(),
      gap: spacing.md,
      paddingTop: spacing.lg,
      paddingBottom: spacing.xxl + (isAboveTabBar ? 0 : bottom),
    },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refetchQueries}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  };
}
