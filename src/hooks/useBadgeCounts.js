import {useQuery} from '@tanstack/react-query';
import {getBadgeCounts} from '~api/badges';
import {useUser} from '~context/SessionContext';

/** Returns the counts of what waits for the user, as GET /me/badges names them; empty until loaded. */
export function useBadgeCounts() {
  const {hasMembership} = useUser();
  const {data} = useQuery({
    queryKey: ['badges'],
    queryFn: getBadgeCounts,
    enabled: hasMembership,
  });
  return data ?? {};
}
