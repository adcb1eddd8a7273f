import {StyleSheet} from 'react-native';
import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {buildPresetValues} from '~domain/requestDraft';
import {joinParts} from '~utils/format';
import {formatRequestTitle} from '../describeRequest';
import {formatShift} from '../shifts';

/** Returns the `name` of a preset, which may be truncated, and the `details` that tell it from the others. */
function describePreset(request, requests, role) {
  const {qualification, workerCount} = request;
  if (role === 'client') {
    return {
      name: qualification,
      details: joinParts(formatShift(request), workerCount > 1 && workerCount),
    };
  }
  const title = formatRequestTitle(request, role);
  const similarRequests = requests.filter(
    other => formatRequestTitle(other, role) === title,
  );
  const differsIn = key =>
    similarRequests.some(other => other[key] !== request[key]);
  return {
    name: joinParts(
      title,
      differsIn('locationName') && request.locationName,
      differsIn('qualification') && qualification,
    ),
    details: joinParts(formatShift(request), workerCount),
  };
}

/**
 * Recent requests; a tap fills in the form.
 *
 * Props: form (useRequestForm), requests.
 */
const RecentPresets = ({form, requests}) => {
  const {role} = useUser();

  // Notes that the user typed stay; those of another preset are replaced.
  const applyPreset = request => {
    const notes = form.getValues('notes');
    const isTyped = notes && requests.every(other => other.notes !== notes);
    form.applyValues({...buildPresetValues(request), ...(isTyped && {notes})});
  };

  return (
    requests.length > 0 && (
      <ChipRow role="group" aria-label="Recent requests">
        {requests.map(request => {
          const {name, details} = describePreset(request, requests, role);
          return (
            <Chip
              key={request.id}
              icon="history"
              label={name}
              aria-label={joinParts(name, details)}
              onPress={() => applyPreset(request)}>
              <Text
                variant="control"
                color="textSecondary"
                style={styles.details}>{`· ${details}`}</Text>
            </Chip>
          );
        })}
      </ChipRow>
    )
  );
};

const styles = StyleSheet.create({details: {flexShrink: 0, marginLeft: -2}});

export default RecentPresets;
