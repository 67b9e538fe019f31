import { Redirect, useGlobalSearchParams, useLocalSearchParams, usePathname, useSegments } from 'expo-router';
import { useState } from 'react';

/** Home is the default anyway. The others are where someone signed out, or left the company. */
const NOT_WORTH_RETURNING_TO = ['/', '/profile', '/profile/account', '/profile/leave', '/settings/company'];

/** A path in this app, so that a link cannot send someone to another site once they have signed in. */
const OWN_PATH = /^\/\w/;

/** Leaves for a step that must come first, and hands it the address that was asked for. */
export function Detour({ to }: { to: '/sign-in' | '/companies' }) {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const params = useGlobalSearchParams<Record<string, string>>();
  const [next] = useState(() => {
    const query = String(
      new URLSearchParams(Object.entries(params).filter(([name]) => !segments.includes(`[${name}]`))),
    );
    return query ? `${pathname}?${query}` : pathname;
  });
  return <Redirect href={{ pathname: to, params: NOT_WORTH_RETURNING_TO.includes(next) ? {} : { next } }} />;
}

/** The address to return to after a detour, as params that each step passes on to the next. */
export function useNextAddress(): { next?: string } {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && OWN_PATH.test(next) ? { next } : {};
}
