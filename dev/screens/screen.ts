import type { Box } from '@defray/core';
import type { Person } from '@defray/server/testing';
import type { Page } from '@playwright/test';
import type { PartName } from '../demo/cast';

export interface Stage {
  page: Page;
  /** A text of the app in the picture's language, by its key. */
  t: (key: string) => string;
  /** Presses the topmost button whose name holds this text. */
  press: (name: string) => Promise<void>;
}

/** Every picture is taken on the same server, so `prepare` opens and types but saves nothing. */
export interface Screen {
  /** Signed out if nobody is named. */
  as?: PartName;
  /** A function for a record of the demo, which an empty company does not have. */
  path: string | ((person: Person) => Promise<string>);
  prepare?: (stage: Stage) => Promise<unknown>;
}

export type Screens = Record<string, Screen>;

/** The path of a document of the demo, found by its title. */
export const documentIn =
  (box: Box, title: string, route = '/documents') =>
  async (person: Person) => {
    const [found] = (await person.listDocuments({ query: { box, search: title } })).items;
    if (!found) throw new Error(`${person.name} has no “${title}” in ${box}`);
    return `${route}/${found.id}`;
  };
