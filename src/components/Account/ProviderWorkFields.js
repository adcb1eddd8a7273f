import {StyleSheet} from 'react-native';
import Card from '~components/Common/Card';
import OptionRow from '~components/Common/OptionRow';
import Field from '~components/Form/Field';
import TextField from '~components/Form/TextField';
import QueryView from '~components/Layout/QueryView';
import {useAgency} from '~hooks/useAgency';
import {spacing} from '~theme';
import QualificationPill from './QualificationPill';

const toggleName = (names, name) =>
  names.includes(name)
    ? names.filter(other => other !== name)
    : [...names, name];

/**
 * A provider's qualifications, registration number and default rate, under `providerProfile`.
 *
 * Props: form, confirmedQualifications (optional; shows the state of each ticked qualification).
 */
const ProviderWorkFields = ({form, confirmedQualifications}) => {
  const agencyQuery = useAgency();
  return (
    <>
      <Field
        form={form}
        name="providerProfile.qualifications"
        label="Qualifications">
        {({value, onChange}) => (
          <QueryView query={agencyQuery} hasNotice={false}>
            {agency => (
              <Card
                role="group"
                aria-label="Qualifications"
                contentStyle={styles.options}>
                {[...new Set([...agency.qualifications, ...value])].map(
                  name => (
                    <OptionRow
                      key={name}
                      label={name}
                      isMultiple
                      isSelected={value.includes(name)}
                      trailing={
                        confirmedQualifications &&
                        value.includes(name) && (
                          <QualificationPill
                            isConfirmed={confirmedQualifications.includes(name)}
                          />
                        )
                      }
                      onPress={() => onChange(toggleName(value, name))}
                    />
                  ),
                )}
              </Card>
            )}
          </QueryView>
        )}
      </Field>
      <TextField
        form={form}
        name="providerProfile.registrationNo"
        label="Registration number"
        hint="From the professional register, if the profession has one."
        type="code"
      />
      <TextField
        form={form}
        name="providerProfile.hourlyRateDefault"
        label="Default hourly rate"
        hint="Optional. It applies to a direct offer for which no rate is set."
        type="decimal"
        icon="currency-eur"
      />
    </>
  );
};

const styles = StyleSheet.create({options: {gap: 0, padding: spacing.xs}});

export default ProviderWorkFields;
