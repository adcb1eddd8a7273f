const CACHE_NAME = 'curashift.files';

export const files = {
  clearFiles: () => caches.delete(CACHE_NAME),
};
