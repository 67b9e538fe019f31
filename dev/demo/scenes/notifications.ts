import type { Scene } from '../demo';

/** Everyone last looked a few days ago, so only what came since is new. */
export const notifications: Scene = (demo) => {
  const { leaver, ...members } = demo.people;
  for (const person of Object.values(members)) {
    demo.at(2, async () => {
      const [latest] = (await person.listNotifications({ query: { limit: 1 } })).items;
      if (latest) await person.readNotifications({ body: { upToId: latest.id } });
    });
  }
};
