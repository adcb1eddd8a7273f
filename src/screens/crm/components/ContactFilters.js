import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import OptionSheet from '~components/Common/OptionSheet';
import Row from '~components/Common/Row';
import SearchInput from '~components/Common/SearchInput';
import {ACCOUNT_STATUSES} from '~domain/constants';
import {useAgency} from '~hooks/useAgency';
import {capitalizeText} from '~utils/format';
import {QUALIFICATION_ICON} from '~utils/icons';
import {useIsWide} from '~utils/useIsWide';

const QualificationChip = ({value, onChange}) => {
  const [isOpen, setIsOpen] = useState(false);
  const names = useAgency().data?.qualifications ?? [];
  return (
    <>
      <Chip
        icon={QUALIFICATION_ICON}
        label={value ?? 'Qualification'}
        isSelected={Boolean(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Qualification"
          options={[
            {value: undefined, label: 'Any qualification'},
            ...names.map(name => ({value: name, label: name})),
          ]}
          {...{value, onChange}}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/**
 * The search field and the filter chips. Pressing a selected chip clears it.
 *
 * Props: filter, onChange(changes), searchText, onChangeSearchText, counts (of the filter's type).
 */
const ContactFilters = ({
  filter,
  onChange,
  searchText,
  onChangeSearchText,
  counts,
}) => {
  const isWide = useIsWide();
  const searchInput = (
    <SearchInput
      label="Search name, e-mail or phone"
      value={searchText}
      onChangeText={onChangeSearchText}
      style={isWide && styles.wideSearch}
    />
  );
  const chips = (
    <>
      {filter.type === 'provider' && (
        <QualificationChip
          value={filter.qualification}
          onChange={qualification => onChange({qualification})}
        />
      )}
      {(counts?.needsConfirmationCount > 0 || filter.needsConfirmation) && (
        <Chip
          role="checkbox"
          label="To confirm"
          count={counts?.needsConfirmationCount}
          isSelected={filter.needsConfirmation}
          onPress={() =>
            onChange({
              status: undefined,
              needsConfirmation: filter.needsConfirmation ? undefined : true,
            })
          }
        />
      )}
      {ACCOUNT_STATUSES.map(status => (
        <Chip
          key={status}
          role="checkbox"
          label={capitalizeText(status)}
          count={counts?.[`${status}Count`]}
          isSelected={filter.status === status}
          onPress={() =>
            onChange({
              status: filter.status === status ? undefined : status,
              needsConfirmation: undefined,
            })
          }
        />
      ))}
    </>
  );
  return isWide ? (
    <Row isWrapping>
      {searchInput}
      <ChipRow style={styles.wideChips}>{chips}</ChipRow>
    </Row>
  ) : (
    <>
      {searchInput}
      <ChipRow>{chips}</ChipRow>
    </>
  );
};

const styles = StyleSheet.create({
  wideSearch: {flexGrow: 1, flexBasis: 300},
  wideChips: {flexShrink: 1},
});

export default ContactFilters;
