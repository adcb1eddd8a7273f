/** Home care clients speak of a visit. */
export const getServiceNoun = ({role}) =>
  role === 'client' ? 'visit' : 'service';
