import AddressFields from '~components/Form/AddressFields';
import SelectField from '~components/Form/SelectField';
import TextField from '~components/Form/TextField';
import AgencyFormScreen from './components/AgencyFormScreen';
import {listTimeZoneOptions} from './components/timeZones';

const FIELD_NAMES = [
  'name',
  'address',
  'postalCode',
  'city',
  'phone',
  'timeZone',
];

/** Edits the agency's name, address, phone and time zone. */
const AgencyDetailsScreen = () => (
  <AgencyFormScreen title="Agency details" fieldNames={FIELD_NAMES}>
    {(form, {timeZone, isTimeZoneFixed}) => (
      <>
        <TextField
          form={form}
          name="name"
          label="Agency name"
          autoCapitalize="words"
        />
        <AddressFields form={form} />
        <TextField
          form={form}
          name="phone"
          label="Phone"
          type="phone"
          hint="Providers, clients and institutions see this number."
        />
        <SelectField
          form={form}
          name="timeZone"
          label="Time zone"
          options={listTimeZoneOptions(timeZone)}
          isDisabled={isTimeZoneFixed}
          hint={
            isTimeZoneFixed
              ? 'Fixed, because services are already planned in it.'
              : 'All times are in this zone. It is fixed after the first request.'
          }
        />
      </>
    )}
  </AgencyFormScreen>
);

export default AgencyDetailsScreen;
