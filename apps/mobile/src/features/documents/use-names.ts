import type { Role } from '@defray/core';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/features/members/use-directory';
import { useFormat } from '@/lib/format';

const MOST_NAMES = 2;

/** People in the reader's own terms: the reader is "you". */
export function useNames() {
  const { t } = useTranslation();
  const format = useFormat();
  const { nameOf, actor } = useDirectory();
  const within = (userId: string | null) => (userId === actor.userId ? t('documents.you') : nameOf(userId));
  return {
    myId: actor.userId,
    nameOf,
    /** At the start of a sentence, or alone. */
    leading: (userId: string) => (userId === actor.userId ? t('common.you') : nameOf(userId)),
    /** Inside a sentence. */
    within,
    /** Those who can take a step: the reader if they are among them, else their role, else their names. */
    takers(userIds: readonly string[], role: Role | null) {
      if (userIds.includes(actor.userId)) return t('documents.you');
      const isOnlyLeader = role === 'leader' && userIds.length === 1;
      if (role && !isOnlyLeader) return t(`documents.anyOf.${role}`);
      if (userIds.length <= MOST_NAMES) return format.list(userIds.map(nameOf));
      return t('documents.andOthers', { name: nameOf(userIds[0]), count: userIds.length - 1 });
    },
  };
}
