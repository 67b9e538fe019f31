import { renderHook, waitFor } from '@testing-library/react-native';
import { joinColleagues } from '@/test/documents';
import { answer, requestsTo } from '@/test/fake-server';
import { Providers } from '@/test/render';
import { useStates } from './use-states';

async function renderStatesAs(role) {
  await joinColleagues([role]);
  answer('getOverview', { outstanding: '0.00', server: { sendsMail: true } });
  answer('listFailedDeliveries', [{ id: 'failed', channel: 'email' }]);
  return renderHook(useStates, { wrapper: Providers }).result;
}

test('the state of email and SMS reports failed deliveries to an admin', async () => {
  const states = await renderStatesAs('admin');
  await waitFor(() => expect(states.current['/settings/deliveries']).toBe('Some messages were not delivered'));
});

test('failed deliveries are not requested for an accountant', async () => {
  const states = await renderStatesAs('accountant');
  await waitFor(() => expect(states.current['/settings/deliveries']).toBe('Email is set up'));
  expect(requestsTo('listFailedDeliveries')).toEqual([]);
});
