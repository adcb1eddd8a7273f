const STORAGE_KEY = 'curashift.token';

// Another tab signed in or out. This one restarts, so that it stops showing and caching the previous user's data.
window.addEventListener('storage', event => {
  if (event.key === STORAGE_KEY) {
    location.reload();
  }
});

export const tokenStorage = {
  readToken: async () => localStorage.getItem(STORAGE_KEY),
  writeToken: async token => localStorage.setItem(STORAGE_KEY, token),
  clearToken: async () => localStorage.removeItem(STORAGE_KEY),
};
