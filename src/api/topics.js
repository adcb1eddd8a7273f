function matchesTopic([firstKey, secondKey], topic) {
  // Sent to every qualified provider, so it leaves out the queries of their own work.
  if (topic === 'openServices') {
    return firstKey === 'services' && secondKey !== 'schedule';
  }
  return firstKey === topic || firstKey === 'badges';
}

/**
 * Refetches the queries whose key starts with one of `topics`, and the badge counts,
 * which depend on all topics. Without `topics` it refetches every query.
 */
export async function invalidateTopics(queryClient, topics) {
  const predicate = ({queryKey}) =>
    !topics || topics.some(topic => matchesTopic(queryKey, topic));
  // invalidateQueries does not restart a first fetch or a prefetch in flight, whose response can predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({predicate, fetchStatus: 'fetching'})
    .filter(query => query.state.data === undefined || !query.isActive());
  await Promise.allSettled([
    ...loadingQueries.map(query => query.promise),
    queryClient.invalidateQueries({predicate}),
  ]);
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}
