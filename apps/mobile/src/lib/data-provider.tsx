import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from './api/online';
import { useServer } from './api/server-address';
import { forgetShownFiles } from './files/file-store';
import { queryClient, useAll, usePages, useRoute } from './query';
import { persistOptions } from './query/persistence';
import { useMe, useSession } from './session';
import { stopQueues, wakeQueues } from './sync/queues';

useSession.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id) return;
  stopQueues();
  forgetShownFiles();
  queryClient.clear();
  void persistOptions.persister.removeClient();
});

/** Keeps the user's roles current, and at hand all that a form needs offline. */
function CompanyUpkeep() {
  const { id: userId } = useMe();
  useAll('listCompanies', {}, { refetchInterval: 60_000 });
  useAll('listMembers');
  useAll('listDepartments');
  useAll('listDelegations');
  useAll('listExpenseTypes');
  useAll('listFlows');
  useAll('listProjects');
  useAll('listLines');
  useAll('listBankAccounts', { query: { userId } });
  useAll('listTravelRequests', { query: { applicantId: userId } });
  useAll('listAdvances', { query: { applicantId: userId } });
  usePages('listDocuments', { query: { box: 'drafts' } });
  useRoute('getHome');
  useRoute('getPolicy');
  useRoute('getHabits');
  useRoute('getCurrentRates');
  return null;
}

// What was restored is old, and has its account numbers masked.
const refreshRestored = () => void queryClient.invalidateQueries();

export function DataProvider({ children }: PropsWithChildren) {
  const { chosen } = useServer();
  const userId = useSession(({ user }) => user?.id);
  const hasCompany = useSession(({ company }) => company !== null);

  useEffect(watchConnection, [chosen]);
  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => listener.remove();
  }, []);
  useEffect(() => {
    if (!userId) return;
    wakeQueues(userId);
    const stops = [focusManager, onlineManager].map((manager) => manager.subscribe((is) => is && wakeQueues(userId)));
    return () => stops.forEach((stop) => stop());
  }, [userId]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions} onSuccess={refreshRestored}>
      {hasCompany && <CompanyUpkeep />}
      {children}
    </PersistQueryClientProvider>
  );
}
