import ListCard from '~components/Common/ListCard';
import Text from '~components/Common/Text';
import NextPageButton from '~components/Layout/NextPageButton';
import QueryView from '~components/Layout/QueryView';
import EventRow from './EventRow';

/**
 * A card of events, newest first, with a button for the next page.
 *
 * Props: query (useListQuery of a history route), hasSubject (as EventRow takes it).
 */
const HistoryList = ({query, hasSubject}) => (
  <QueryView query={query} hasNotice={false}>
    {({items}) =>
      items.length === 0 ? (
        <Text color="textSecondary">Nothing has happened yet.</Text>
      ) : (
        <ListCard>
          {items.map(event => (
            <EventRow key={event.id} event={event} hasSubject={hasSubject} />
          ))}
          {query.hasNextPage && (
            <NextPageButton query={query} label="Show earlier" />
          )}
        </ListCard>
      )
    }
  </QueryView>
);

export default HistoryList;
