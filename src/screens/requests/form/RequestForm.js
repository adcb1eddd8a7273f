import {StyleSheet} from 'react-native';
import Row from '~components/Common/Row';
import FormScreen from '~components/Form/FormScreen';
import SelectField from '~components/Form/SelectField';
import {useUser} from '~context/SessionContext';
import NotesField from './NotesField';
import PreferredProviderField from './PreferredProviderField';
import {PreviewProvider} from './PreviewContext';
import PreviewSummary from './PreviewSummary';
import RateField from './RateField';
import RecentPresets from './RecentPresets';
import RepeatFields from './RepeatFields';
import TargetFields from './TargetFields';
import TimeFields from './TimeFields';
import {useRequestForm} from './useRequestForm';
import WorkerCountField from './WorkerCountField';

const STAFF_LABELS = {
  time: 'When',
  repeat: 'Repeat',
  qualification: 'Qualification',
  workerCount: 'Workers',
  provider: 'Preferred provider (optional)',
  notes: 'Notes (optional)',
};

const CLIENT_LABELS = {
  time: 'When do you need care?',
  repeat: 'Every week? Choose the days (optional)',
  qualification: 'Kind of carer',
  workerCount: 'How many people',
  provider: 'Someone you prefer (optional)',
  notes: 'What should your carer know? (optional)',
};

/**
 * The New request form. A client gets it in plain words, without level and unit.
 *
 * Props: title, params (of the route), units, qualifications, recentRequests, sourceRequest (the request to copy).
 */
const RequestForm = ({title, qualifications, ...inputs}) => {
  const {role, institutionName, clientProfile} = useUser();
  const form = useRequestForm(inputs);
  const isClient = role === 'client';
  const labels = isClient ? CLIENT_LABELS : STAFF_LABELS;
  return (
    <PreviewProvider form={form}>
      <FormScreen
        title={title}
        subtitle={
          isClient
            ? `Care at ${clientProfile.homeAddress}`
            : (institutionName ?? 'For an institution or a client')
        }
        form={form}
        submitLabel="Send request"
        summary={<PreviewSummary form={form} />}>
        {!inputs.sourceRequest && (
          <RecentPresets form={form} requests={inputs.recentRequests} />
        )}
        {!isClient && <TargetFields form={form} units={inputs.units} />}
        <TimeFields form={form} label={labels.time} />
        <RepeatFields form={form} label={labels.repeat} />
        <Row align="flex-start">
          <SelectField
            form={form}
            name="qualification"
            label={labels.qualification}
            options={qualifications.map(value => ({value, label: value}))}
            isFlexible
          />
          <WorkerCountField
            form={form}
            label={labels.workerCount}
            style={styles.workerCount}
          />
        </Row>
        <RateField form={form} />
        <PreferredProviderField form={form} label={labels.provider} />
        <NotesField form={form} label={labels.notes} />
      </FormScreen>
    </PreviewProvider>
  );
};

const styles = StyleSheet.create({workerCount: {width: 136}});

export default RequestForm;
