import { focusManager, QueryClient } from "@tanstack/react-query";

// React Query would stop polling and retrying behind another window.
focusManager.setFocused(true);

// Only our own server says whether we are online: a ward's network may have no internet.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});
