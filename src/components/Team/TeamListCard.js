import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';

/**
 * A ListCard of the loaded pages of a list, with a button for the next page.
 *
 * Props: query (from useListQuery, with data), renderItem(item).
 */
const TeamListCard = ({query, renderItem}) => (
  <ListCard>
    {query.data.items.map(renderItem)}
    {query.hasNextPage && (
      <Button
        variant="link"
        label="Show more"
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    )}
  </ListCard>
);

export default TeamListCard;
