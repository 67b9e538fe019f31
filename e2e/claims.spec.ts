import { on, submitClaim } from '@defray/server/testing';
import { approve, returnWithReason, submit } from './support/claims';
import { expectShown, fill, press, visit } from './support/controls';
import { expect, test } from './support/test';

test('a rejected claim is put right and resubmitted under its number', async ({
  staff: { employee, leader },
  open,
}) => {
  const claim = await submitClaim(employee, { title: 'Team lunch' }, { amount: '480', merchant: 'Noodle Lane' });
  const path = `/documents/${claim.id}`;

  const jun = await open(leader, path);
  await returnWithReason(jun, 'Reject', 'The receipt says 408');

  const lin = await open(employee, path);
  await expectShown(lin, 'Jun Park rejected it', 'The receipt says 408');
  await press(lin, 'Edit');
  await expectShown(lin, 'To be paid to you');
  await press(lin, /^Noodle Lane/);
  await fill(lin, 'Amount', '408');
  await press(lin, 'Save');
  await submit(lin);

  await visit(jun, path);
  await expectShown(jun, '408.00', 'Round 2', 'The receipt says 408');
  await approve(jun);
  expect(await employee.getDocument(on(claim))).toMatchObject({ number: claim.number, round: 2, amount: '408.00' });
});
