import {useMemo, useState} from 'react';
import {useToday} from '~context/SessionContext';
import {getPeriod} from '~domain/dates';

/**
 * Holds the selected `date` and the `periodUnit` (week or month) of a calendar. `period` is
 * `{from, to}` of that unit; `visiblePeriod` extends it to whole weeks.
 */
export function useCalendarSelection() {
  const today = useToday();
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const [periodUnit, setPeriodUnit] = useState('week');
  return useMemo(() => {
    const date = selectedDate ?? today;
    const period = getPeriod(date, periodUnit);
    return {
      date,
      setDate: nextDate =>
        setSelectedDate(nextDate === today ? null : nextDate),
      periodUnit,
      setPeriodUnit,
      period,
      visiblePeriod: {
        from: getPeriod(period.from, 'week').from,
        to: getPeriod(period.to, 'week').to,
      },
    };
  }, [selectedDate, today, periodUnit]);
}
