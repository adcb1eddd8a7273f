import {useNavigation} from '@react-navigation/native';
import {friendlyFormatIBAN} from 'ibantools';
import DetailsSection from '~components/Common/DetailsSection';
import {formatCount} from '~domain/text';
import {formatAddress, formatRate} from '~utils/format';
import {formatTimeZone} from './timeZones';

/**
 * The agency's details and invoicing settings, each with Edit.
 *
 * Props: agency (from useAgency).
 */
const AgencySummary = ({agency}) => {
  const navigation = useNavigation();
  return (
    <>
      <DetailsSection
        title="Details"
        values={{
          Name: agency.name,
          Address: formatAddress(agency),
          Phone: agency.phone,
          'Time zone': formatTimeZone(agency.timeZone),
        }}
        onEdit={() => navigation.navigate('AgencyDetails')}
      />
      <DetailsSection
        title="Invoicing"
        values={{
          'VAT rate': `${Number(agency.vatRate)}%`,
          'VAT exemption text': agency.vatExemptionText,
          'Payment term': formatCount(agency.paymentTermDays, 'day'),
          'Mediation fee':
            Number(agency.feePerHour) > 0
              ? formatRate(agency.feePerHour)
              : 'No fee',
          'Chamber of commerce number': agency.chamberOfCommerceNo,
          'VAT number': agency.vatNo,
          IBAN: friendlyFormatIBAN(agency.iban),
        }}
        onEdit={() => navigation.navigate('AgencyInvoicing')}
      />
    </>
  );
};

export default AgencySummary;
