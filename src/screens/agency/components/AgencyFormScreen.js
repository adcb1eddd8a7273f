import FormScreen from '~components/Form/FormScreen';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {agencySchema} from '~domain/schemas/agency';
import {useAgency, useUpdateAgency} from '~hooks/useAgency';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';

const AgencyForm = ({agency, title, fieldNames, children}) => {
  const form = useApiForm({
    schema: agencySchema,
    mutation: useUpdateAgency(),
    // A cached agency can be out of date, so untouched fields follow the refetch.
    values: Object.fromEntries(fieldNames.map(name => [name, agency[name]])),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    successMessage: 'Settings saved.',
    onSuccess: useGoBack(),
  });
  return (
    <FormScreen form={form} title={title} subtitle={agency.name}>
      {children(form, agency)}
    </FormScreen>
  );
};

/**
 * Loads the agency, and saves a subset of its settings.
 *
 * Props: title, fieldNames, children (`(form, agency) => fields`).
 */
const AgencyFormScreen = props => {
  const query = useAgency();
  const agency = getReadableData(query);
  return agency ? (
    <AgencyForm agency={agency} {...props} />
  ) : (
    <Screen title={props.title}>
      <Content query={query} />
    </Screen>
  );
};

export default AgencyFormScreen;
