import type { DocumentDetail, ExpenseLine } from '@defray/core';
import { noteChange, queryClient, queryKey } from '../query';

// A record leaves the device once it is sent. These put it into the cached lists first, so that it never drops from view.

const documentKey = (companyId: string, id: string) => queryKey(companyId, 'getDocument', { params: { id } });

export const cachedDocument = (companyId: string, id: string) =>
  queryClient.getQueryData<DocumentDetail>(documentKey(companyId, id));

export const linesOf = (document: DocumentDetail | undefined) => (document?.kind === 'claim' ? document.lines : []);

function updateUnfiled(companyId: string, changedIds: string[], lines: ExpenseLine[]) {
  queryClient.setQueryData<ExpenseLine[]>(queryKey(companyId, 'listLines', {}, 'all'), (unfiled = []) => [
    ...lines.filter(({ claimId }) => claimId === null),
    ...unfiled.filter(({ id }) => !changedIds.includes(id)),
  ]);
}

/** Without a line, it was deleted. */
export async function cacheLine(companyId: string, id: string, line: ExpenseLine | undefined) {
  updateUnfiled(companyId, [id], line ? [line] : []);
  const claim = cachedDocument(companyId, line?.claimId ?? '');
  if (line && claim?.kind === 'claim') {
    const lines = claim.lines.map((other) => (other.id === id ? line : other));
    queryClient.setQueryData(documentKey(companyId, claim.id), { ...claim, lines });
  }
  if (!line) queryClient.removeQueries({ queryKey: queryKey(companyId, 'getLine', { params: { id } }) });
  await noteChange(companyId, 'saveLine', line);
}

/** Without a document, it was deleted. */
export async function cacheDocument(companyId: string, id: string, document: DocumentDetail | undefined) {
  const filedIds = linesOf(document).map((line) => line.id);
  const freed = linesOf(cachedDocument(companyId, id))
    .filter((line) => !filedIds.includes(line.id))
    .map((line) => ({ ...line, claimId: null }));
  updateUnfiled(companyId, [...filedIds, ...freed.map((line) => line.id)], freed);
  if (!document) queryClient.removeQueries({ queryKey: documentKey(companyId, id) });
  await noteChange(companyId, 'saveClaim', document);
}
