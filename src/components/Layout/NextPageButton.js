import Button from '~components/Common/Button';

/**
 * Loads the next page of a list that is not a PagedList. Render it while `query.hasNextPage` is true.
 *
 * Props: query (useListQuery), label.
 */
const NextPageButton = ({query, label}) => (
  <Button
    variant="link"
    label={label}
    requiresConnection
    isLoading={query.isFetchingNextPage}
    onPress={() => query.fetchNextPage()}
  />
);

export default NextPageButton;
