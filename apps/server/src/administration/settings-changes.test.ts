import { expect, test } from 'vitest';
import { approvedClaim, on, staffedCompany } from '../../test';
import { startServer } from '../../test/server';

const server = await startServer();

test('a change of time zone cannot date a reversal before its payment', async () => {
  // These zones are 25 hours apart, so the second always has an earlier date.
  const staff = await staffedCompany(server.url, { timeZone: 'Pacific/Kiritimati' });
  const claim = await staff.cashier.payDocument(on(await approvedClaim(staff, staff.employee, '100')));
  await staff.admin.updateCompany({ body: { timeZone: 'Pacific/Pago_Pago' } });

  const reversal = staff.cashier.reversePayment(on(claim, { comment: 'Wrong account' }));

  await expect(reversal).rejects.toMatchObject({ code: 'dated_too_early' });
});
