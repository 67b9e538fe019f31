export { useAll, useChange, usePages, useRoute, type ReadOptions } from './hooks';
export { noteChange, queryClient } from './query-client';
export { queryKey } from './routes';
export { scriptQuery } from './script';
export { useListProps } from './use-list-props';
