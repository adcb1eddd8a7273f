import {useMutation} from '@tanstack/react-query';
import Button from '~components/Common/Button';
import ConfirmSheet from '~components/Common/ConfirmSheet';
import {useAdapters} from '~context/AdaptersContext';
import {useToast} from '~context/ToastContext';
import {formatUnitPath} from '~domain/labels';
import {formatAddress, joinParts} from '~utils/format';

const RESULT_MESSAGES = {
  added: 'Added to your calendar.',
  exists: 'This service is already in your calendar.',
  downloaded: 'Open the downloaded file to add it to your calendar.',
};

// Calendars are synchronised and shared, so the event has neither notes nor a client's name.
const buildEvent = service => ({
  id: service.id,
  title: joinParts(
    service.qualification,
    formatUnitPath({...service, clientName: null}),
  ),
  location: formatAddress(service),
  startsAt: service.startsAt,
  endsAt: service.endsAt,
});

/**
 * Adds a service to the device's calendar, also offline, and explains a refused permission.
 *
 * Props: service, and those of Button.
 */
const CalendarButton = ({service, ...props}) => {
  const {calendar} = useAdapters();
  const showToast = useToast();
  const {mutate, reset, data, isPending} = useMutation({
    mutationFn: () => calendar.addEvent(buildEvent(service)),
    onSuccess: result =>
      showToast(
        result === 'denied' ? null : {message: RESULT_MESSAGES[result]},
      ),
    onError: () =>
      showToast({
        tone: 'danger',
        message:
          'The service could not be added. Check that this device has a calendar that you can edit.',
      }),
  });

  const openSettings = () => {
    reset();
    calendar.openSettings();
  };

  return (
    <>
      <Button
        label="Add to calendar"
        isLoading={isPending}
        onPress={() => mutate()}
        {...props}
      />
      {data === 'denied' && (
        <ConfirmSheet
          title="Calendar access is off"
          message="Curashift needs your permission to add services to your calendar. You can allow it in Settings. The service stays in your schedule either way."
          dismissLabel="Not now"
          confirmLabel="Open settings"
          requiresConnection={false}
          onConfirm={openSettings}
          onClose={reset}
        />
      )}
    </>
  );
};

export default CalendarButton;
