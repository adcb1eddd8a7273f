import {useState} from 'react';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Pill from '~components/Common/Pill';
import QueryView from '~components/Layout/QueryView';
import {formatMoney} from '~domain/money';
import {useRates} from '~hooks/useRates';
import {formatRate} from '~utils/format';
import RateSheet from './RateSheet';

function describeSource({level, rate, inheritedRate, inheritedFrom}) {
  if (!rate) {
    return inheritedFrom ? `From ${inheritedFrom.name}` : 'No rate set';
  }
  if (inheritedRate) {
    return `Own rate, instead of ${formatMoney(inheritedRate)}`;
  }
  return level === 'agency' ? 'Standard rate' : 'Own rate';
}

/**
 * The rate per qualification with its source. An own rate is orange, an inherited one grey.
 *
 * Props: unitId (the agency's rates without it).
 */
const RateList = ({unitId}) => {
  const [editedEntry, setEditedEntry] = useState(null);

  const renderEntry = entry => {
    const rate = entry.rate ?? entry.inheritedRate;
    return (
      <ListRow
        key={entry.qualification}
        title={entry.qualification}
        subtitle={describeSource(entry)}
        trailing={
          rate && (
            <Pill
              tone={entry.rate ? 'accent' : 'neutral'}
              label={formatRate(rate)}
            />
          )
        }
        onPress={() => setEditedEntry(entry)}
      />
    );
  };

  return (
    <>
      <QueryView query={useRates(unitId)} hasNotice={false}>
        {({items}) => <ListCard>{items.map(renderEntry)}</ListCard>}
      </QueryView>
      {editedEntry && (
        <RateSheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
};

export default RateList;
