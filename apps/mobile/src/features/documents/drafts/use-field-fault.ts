import type { Refusal } from '@defray/core';
import { createContext, use, useEffect, useRef } from 'react';
import { useReveal, type Control } from '@/components/ui';
import { useErrorText } from '@/lib/api';

/** Why the last submit was refused. */
export const Fault = createContext<Refusal | undefined>(undefined);

/** Shows a refusal at the control that stands for one of `fields`, and goes there. */
export function useFieldFault<Target extends Control>(...fields: string[]) {
  const errorText = useErrorText();
  const reveal = useReveal();
  const ref = useRef<Target>(null);
  const refusal = use(Fault);
  const mine = fields.includes(refusal?.field ?? '') ? refusal : undefined;

  useEffect(() => {
    if (mine && ref.current) reveal(ref.current);
  }, [mine, reveal]);

  return { ref, error: mine && errorText(mine) };
}
