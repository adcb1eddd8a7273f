import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useCalendarSelection} from '~components/Calendar/useCalendarSelection';
import {useUser} from '~context/SessionContext';
import {dateSchema} from '~domain/schemas/fields';
import {getRequestTarget} from './planningRows';

/**
 * Holds what the calendar views share. `linkedDate`, a route param, selects that date once.
 *
 * Returns:
 * - selection: useCalendarSelection
 * - path: the rows that the user drilled into; unitId is that of the last
 * - sheet: `{title, filter}` of the open ServiceListSheet, or null
 * - actions: a stable object; its `startRequest(row, date)` is null for a blocked account
 */
export function usePlanningState(linkedDate) {
  const navigation = useNavigation();
  const canRequest = useUser().status === 'active';
  const selection = useCalendarSelection();
  const [path, setPath] = useState([]);
  const [sheet, setSheet] = useState(null);

  useEffect(() => {
    if (dateSchema.safeParse(linkedDate).success) {
      selection.setDate(linkedDate);
      setPath([]);
      navigation.setParams({date: undefined});
    }
  }, [linkedDate, navigation, selection]);

  const actions = useMemo(
    () => ({
      openRow: row =>
        setPath(rows => [
          ...rows.filter(({unitId}) => unitId !== row.unitId),
          row,
        ]),
      truncatePath: depth => setPath(rows => rows.slice(0, depth)),
      showServices: (title, filter) => setSheet({title, filter}),
      closeSheet: () => setSheet(null),
      showApprovals: () => navigation.setParams({view: 'approvals'}),
      openService: id => {
        setSheet(null);
        navigation.navigate('ServiceDetail', {id});
      },
      startRequest: canRequest
        ? (row, date) =>
            navigation.navigate('NewRequest', {
              ...getRequestTarget(row),
              ...(date && {date}),
            })
        : null,
    }),
    [canRequest, navigation],
  );

  return {selection, path, unitId: path.at(-1)?.unitId, sheet, actions};
}
