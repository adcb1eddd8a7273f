import {useState} from 'react';
import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import TakeOverSheet from '~components/Service/TakeOverSheet';
import {useUser} from '~context/SessionContext';
import {formatMoney} from '~domain/money';
import {formatCount} from '~domain/text';
import {joinParts} from '~utils/format';
import NotesSheet from './NotesSheet';

/**
 * The requester, rate and notes of a request, each with what changes it.
 *
 * Props: request, canChange, onCancelAndCopy (absent when nothing can be cancelled).
 */
const RequestFacts = ({request, canChange, onCancelAndCopy}) => {
  const user = useUser();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const requesterName = request.requesterName || 'A colleague';
  return (
    <>
      <ListCard>
        <ListRow
          icon="account-outline"
          title={request.requesterId === user.id ? 'You' : requesterName}
          subtitle="Requester"
          action={
            user.status === 'active' &&
            !canChange && (
              <Button
                variant="link"
                label="Take over"
                onPress={() => setOpenSheet('takeOver')}
              />
            )
          }
        />
        <ListRow
          icon="currency-eur"
          title={`${formatMoney(request.rate)} an hour`}
          subtitle={joinParts(
            `${formatCount(request.workerCount, 'person', 'people')} at a time`,
            Number(request.feePerHour) > 0 &&
              `plus an agency fee of ${formatMoney(request.feePerHour)} an hour`,
          )}
        />
        <ListRow
          icon="note-text-outline"
          title="Notes"
          subtitle={request.notes || 'None'}
          action={
            canChange && (
              <Button
                variant="link"
                label="Edit"
                aria-label="Edit notes"
                onPress={() => setOpenSheet('notes')}
              />
            )
          }
        />
        {onCancelAndCopy && (
          <ListRow
            icon="file-replace-outline"
            title="Cancel and copy"
            subtitle="To change anything but the notes"
            onPress={onCancelAndCopy}
          />
        )}
      </ListCard>
      {openSheet === 'notes' && (
        <NotesSheet request={request} onClose={closeSheet} />
      )}
      {openSheet === 'takeOver' && (
        <TakeOverSheet
          requestId={request.id}
          requesterName={request.requesterName}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default RequestFacts;
