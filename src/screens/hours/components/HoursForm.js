import {useWatch} from 'react-hook-form';
import Notice from '~components/Common/Notice';
import Pill from '~components/Common/Pill';
import FormScreen from '~components/Form/FormScreen';
import TextField from '~components/Form/TextField';
import ServiceCard from '~components/Service/ServiceCard';
import WorkedTimeFields from '~components/Timesheet/WorkedTimeFields';
import {useUser} from '~context/SessionContext';
import {buildWorkedTime, getWorkedTimeValues} from '~domain/hours';
import {
  hoursFormSchema,
  workedTimeFormSchema,
} from '~domain/schemas/timesheets';
import {useApiForm} from '~hooks/useApiForm';
import {useSubmitTimesheet} from '~hooks/useTimesheets';
import {formatRate} from '~utils/format';
import PayPreview from './PayPreview';

function getDefaultValues(service, timesheet) {
  return timesheet
    ? {...getWorkedTimeValues(timesheet), note: timesheet.note}
    : {
        actualStart: service.start,
        actualEnd: service.end,
        breakMinutes: '0',
        note: '',
      };
}

/**
 * The Hours form, prefilled with the planned times or the rejected ones.
 *
 * Props: service, rejectedTimesheet (optional), onSaved.
 */
const HoursForm = ({service, rejectedTimesheet, onSaved}) => {
  const isCoordinator = useUser().role === 'agency';
  const form = useApiForm({
    schema: hoursFormSchema,
    mutation: useSubmitTimesheet(),
    defaultValues: getDefaultValues(service, rejectedTimesheet),
    buildVariables: values => ({
      ...buildWorkedTime(values, service, rejectedTimesheet),
      serviceId: service.id,
      note: values.note,
    }),
    successMessage: ({hours}) => `${hours} hours submitted.`,
    onSuccess: onSaved,
  });
  const {data: values} = workedTimeFormSchema.safeParse(
    useWatch({control: form.control}),
  );
  const workedTime =
    values && buildWorkedTime(values, service, rejectedTimesheet);

  return (
    <FormScreen
      form={form}
      title="Hours"
      subtitle={service.institutionName ?? service.clientName}
      submitLabel="Submit hours"
      summary={<PayPreview service={service} workedTime={workedTime} />}>
      {rejectedTimesheet && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="These hours were rejected"
          message={rejectedTimesheet.rejectReason}
        />
      )}
      {isCoordinator && (
        <Notice
          message={`You are submitting hours for ${service.providerName || 'this provider'}.`}
        />
      )}
      <ServiceCard
        service={service}
        pill={<Pill tone="accent" label={formatRate(service.rate)} />}
        onPress={null}
      />
      <WorkedTimeFields form={form} workedTime={workedTime} />
      <TextField
        form={form}
        name="note"
        label="Note (optional)"
        type="multiline"
        hint="For whoever approves the hours, such as why they differ from the plan."
      />
    </FormScreen>
  );
};

export default HoursForm;
