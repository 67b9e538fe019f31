import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { answer, requestsTo, signInAs } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { queryClient, useAll, useChange, useListProps, usePages, useRoute } from '.';
import { cacheStorage } from './cache-storage';
import { persistOptions } from './persistence';

const request = { params: { id: 'claim' } };
const mounted = (hook) => renderHook(hook, { wrapper: Providers }).result;

beforeEach(() => signInAs());

test('a whole list follows its cursors', async () => {
  answer('listProjects', ({ query }) =>
    query.cursor ? { items: ['b'], nextCursor: null } : { items: ['a'], nextCursor: 'a' },
  );
  const projects = mounted(() => useAll('listProjects').data);
  await waitFor(() => expect(projects.current).toEqual(['a', 'b']));
});

test('a list grows by large pages, and pulling it down reads only the first', async () => {
  answer('listDocuments', ({ query: { cursor = '', limit = 'default' } }) => ({
    items: [String(limit)],
    nextCursor: `${cursor}x`,
  }));
  const list = mounted(() => useListProps(usePages('listDocuments', { query: { box: 'all' } })));
  for (const length of [1, 2]) {
    await waitFor(() => expect(list.current.items).toHaveLength(length));
    act(() => list.current.onEndReached());
  }
  await waitFor(() => expect(list.current.items).toEqual(['default', '200', '200']));
  await act(() => list.current.onRefresh());
  await waitFor(() => expect(list.current.items).toEqual(['default']));
  expect(requestsTo('listDocuments')).toHaveLength(4);
});

test('a change keeps its key until the server answers, then caches the reply and refreshes what is stale', async () => {
  answer('getHome', { toApprove: 1 });
  answer('getDocument', { id: 'claim', status: 'in_approval', timeline: [] });
  const view = mounted(() => ({
    home: useRoute('getHome').data,
    document: useRoute('getDocument', request).data,
    approve: useChange('approveDocument').mutateAsync,
  }));
  await waitFor(() => expect(view.current.document).toBeDefined());

  await act(() => expect(view.current.approve(request)).rejects.toMatchObject({ kind: 'offline' }));
  answer('getHome', { toApprove: 0 });
  answer('approveDocument', { id: 'claim', status: 'approved', timeline: [] });
  await act(() => view.current.approve(request));
  await act(() => view.current.approve(request));

  await waitFor(() => expect(view.current).toMatchObject({ home: { toApprove: 0 }, document: { status: 'approved' } }));
  expect(requestsTo('getDocument')).toHaveLength(1);
  const [lost, retried, next] = requestsTo('approveDocument').map(({ headers }) => headers['Idempotency-Key']);
  expect(retried).toBe(lost);
  expect(next).not.toBe(lost);
});

test('a vendor payment refreshes the actual cost of its trip', async () => {
  answer('getDocument', { id: 'trip', actual: '0.00' });
  const view = mounted(() => ({
    trip: useRoute('getDocument', { params: { id: 'trip' } }).data,
    recordPayment: useChange('recordDirectPayment').mutateAsync,
  }));
  await waitFor(() => expect(view.current.trip).toBeDefined());

  answer('getDocument', { id: 'trip', actual: '900.00' });
  answer('recordDirectPayment', { id: 'payment' });
  await act(() => view.current.recordPayment({ body: { travelRequestId: 'trip', amount: '900.00' } }));
  await waitFor(() => expect(view.current.trip.actual).toBe('900.00'));
});

test('the stored cache outlives a failed refresh, and holds no full account number', async () => {
  const number = '6222020200114821';
  answer('listBankAccounts', [{ number, last4: '4821' }]);
  answer('getDocument', { id: 'claim', number: 'CL-2027-0001', payeeAccount: number });
  const view = mounted(() => [useAll('listBankAccounts').data, useRoute('getDocument', request).data]);
  await waitFor(() => expect(view.current).not.toContain(undefined));
  answer('getDocument', () => Promise.reject(new Error('down')));
  await act(() => queryClient.refetchQueries());

  await persistQueryClientSave({ queryClient, ...persistOptions });
  expect(cacheStorage.getItem('queries')).toContain('CL-2027-0001');
  expect(cacheStorage.getItem('queries')).not.toContain(number);
});
