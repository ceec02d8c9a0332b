import { QueryClient } from '@tanstack/react-query';

/** Queries read local storage, so they ignore the network and stay fresh until a write. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
    },
  });
}

/** Cancels first, because invalidation alone would accept a first read that began before a write. */
export async function invalidateQueries(queryClient) {
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
