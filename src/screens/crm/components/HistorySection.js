import {useState} from 'react';
import Chip from '~components/Common/Chip';
import ChipRow from '~components/Common/ChipRow';
import HistoryList from '~components/History/HistoryList';
import {HISTORY_CATEGORIES} from '~domain/schemas/crm';
import {useContactHistory} from '~hooks/useContacts';
import {capitalizeText} from '~utils/format';

/**
 * A contact's events, all or of one category.
 *
 * Props: contactId.
 */
const HistorySection = ({contactId}) => {
  const [category, setCategory] = useState(undefined);
  const query = useContactHistory(contactId, category);
  return (
    <>
      <ChipRow role="radiogroup" aria-label="History">
        {[undefined, ...HISTORY_CATEGORIES].map(option => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={capitalizeText(option ?? 'all')}
            isSelected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </ChipRow>
      <HistoryList query={query} hasSubject />
    </>
  );
};

export default HistorySection;
