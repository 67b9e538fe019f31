import type { Device } from '@defray/core';
import { compact } from 'es-toolkit';

/** The phone app is known by each system's HTTP library. */
const APPS = [
  [/^okhttp\//, 'Android'],
  [/ CFNetwork\//, 'iOS'],
] as const;

export async function describeDevice(userAgent: string): Promise<Pick<Device, 'name' | 'isPhone'>> {
  const app = APPS.find(([library]) => library.test(userAgent));
  if (app) return { name: `Defray · ${app[1]}`, isPhone: true };
  const { default: Bowser } = await import('bowser');
  const { browser, os, platform } = Bowser.parse(userAgent || ' ');
  return { name: compact([browser.name, os.name]).join(' · '), isPhone: platform.type === 'mobile' };
}
