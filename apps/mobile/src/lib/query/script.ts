import { queryOptions } from '@tanstack/react-query';
import { ApiError } from '../api';

/** A part of the app that a browser fetches apart, and may fail to fetch. A phone has it already. */
export const scriptQuery = <Exports>(name: string, load: () => Promise<Exports>) =>
  queryOptions({
    queryKey: [null, 'script', name],
    queryFn: () => load().catch(() => Promise.reject(new ApiError('offline'))),
    staleTime: 'static',
    structuralSharing: false,
    meta: { fleeting: true },
  });
