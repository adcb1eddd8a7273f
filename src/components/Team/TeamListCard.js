import ListCard from '~components/Common/ListCard';
import NextPageButton from '~components/Layout/NextPageButton';

/**
 * A ListCard of the loaded pages of a list, with a button for the next page.
 *
 * Props: query (from useListQuery, with data), renderItem(item).
 */
const TeamListCard = ({query, renderItem}) => (
  <ListCard>
    {query.data.items.map(renderItem)}
    {query.hasNextPage && <NextPageButton query={query} label="Show more" />}
  </ListCard>
);

export default TeamListCard;
