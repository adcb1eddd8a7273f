import Row from '~components/Common/Row';
import TextField from '~components/Form/TextField';
import {formatDate} from '~domain/dates';

/**
 * The fields of workedTimeFormSchema: typed start, end and break.
 *
 * Props:
 * - form (useApiForm)
 * - namePrefix: the path of nested values, such as "lines.0."
 * - workedTime: the result of buildWorkedTime, if any; its dates show below the times
 */
const WorkedTimeFields = ({form, namePrefix = '', workedTime}) => {
  const renderTimeField = (name, label) => (
    <TextField
      form={form}
      name={namePrefix + name}
      label={label}
      type="time"
      icon="clock-outline"
      hint={workedTime ? formatDate(workedTime[name]) : 'Such as 07:00'}
      selectTextOnFocus
      isFlexible
    />
  );
  return (
    <>
      <Row gap="md" align="flex-start">
        {renderTimeField('actualStart', 'Actual start')}
        {renderTimeField('actualEnd', 'Actual end')}
      </Row>
      <TextField
        form={form}
        name={`${namePrefix}breakMinutes`}
        label="Break in minutes"
        type="integer"
        icon="coffee-outline"
        selectTextOnFocus
      />
    </>
  );
};

export default WorkedTimeFields;
