import { useEffect, useEffectEvent } from 'react';
import { useRoute } from '@/lib/query';

interface TargetForm {
  getFieldValue(field: 'deptId' | 'projectId'): string | null;
  setFieldValue(field: 'deptId' | 'projectId', value: string | null): void;
}

type ActiveTargets = Record<'departments' | 'projects', readonly { id: string }[]>;

/** Fills a blank department and project from the trip `tripId`. Changing the trip clears the unedited values. */
export function useTripAutofill(form: TargetForm, tripId: string | null, { departments, projects }: ActiveTargets) {
  const { data } = useRoute('getDocument', { params: { id: tripId ?? '' } }, { enabled: tripId !== null });
  const trip = data?.kind === 'travel_request' ? data : undefined;

  const fillBlankFields = useEffectEvent(() => {
    if (!trip) return undefined;
    const fields = [
      { name: 'deptId', blank: '', options: departments },
      { name: 'projectId', blank: null, options: projects },
    ] as const;
    const filledFields = fields.filter(
      ({ name, options }) => !form.getFieldValue(name) && options.some(({ id }) => id === trip[name]),
    );
    for (const { name } of filledFields) form.setFieldValue(name, trip[name]);

    return function clearUneditedFields() {
      for (const { name, blank } of filledFields)
        if (form.getFieldValue(name) === trip[name]) form.setFieldValue(name, blank);
    };
  });
  useEffect(() => fillBlankFields(), [trip?.id]);
}
