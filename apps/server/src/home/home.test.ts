import { describe, expect, test } from 'vitest';
import { approveAll, foundCompany, on, signUp, submitClaim, submitTrip, type Person } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

const createFounder = async () => (await foundCompany(await signUp(server.url, 'Nora Lind'))).admin;

async function payOwnClaim(founder: Person) {
  const claim = await submitClaim(founder, { payMethod: 'cash' });
  await founder.payDocument(on(await approveAll(claim, [founder])));
}

describe('the setup checklist', () => {
  test('does not count a travel request as the first claim', async () => {
    const founder = await createFounder();
    await submitTrip(founder);
    expect((await founder.getHome()).setup).toMatchObject({ firstClaim: false });
  });

  test('keeps its open steps after the first payment', async () => {
    const founder = await createFounder();
    await payOwnClaim(founder);
    expect((await founder.getHome()).setup).toMatchObject({ firstClaim: true, invited: false });
  });

  test('is removed after the second payment', async () => {
    const founder = await createFounder();
    await payOwnClaim(founder);
    await payOwnClaim(founder);
    expect((await founder.getHome()).setup).toBeNull();
  });
});
