import { on } from '@defray/server/testing';
import type { Scene } from '../demo';
import { hotel, meal, supplies, taxi, train } from '../purchases';

/** A flow with a threshold, an absence, a second round, and a claim that was settled without one. */
export const approvals: Scene = (demo) => {
  const { admin, director, leader, salesLeader, accountant, engineer, colleague, installer } = demo.people;

  demo.at(12, () =>
    admin.saveFlow({
      params: { docType: 'claim' },
      body: {
        steps: [
          { by: 'leader' },
          { by: 'cost_owners' },
          { userId: director.id, above: 20_000 },
          { role: 'accountant' },
        ],
      },
    }),
  );
  demo.at(2, () =>
    leader.nameStandIn({ body: { standInId: salesLeader.id, startsOn: demo.date(9), endsOn: demo.date(16) } }),
  );

  demo.at(5, async () => {
    const purchases = [train('Shanghai–Changzhou', 149), meal('Canal Noodles', 48), taxi(210)];
    const claim = await demo.draft(colleague, { title: 'Changzhou casting check' }, purchases);
    await colleague.submitDocument(on(claim));
    demo.at(4, () =>
      leader.rejectDocument(on(claim, { comment: 'The supplier paid for the taxi. Is the hotel missing?' })),
    );
    demo.at(3, async () => {
      const night = await demo.spend(colleague, hotel('Tianning Inn', 380), { date: demo.date(-3) });
      const kept = claim.lines.filter(({ amount }) => amount !== '210.00');
      await colleague.updateClaim(on(claim, { lineIds: [...kept, night].map(({ id }) => id) }));
      await colleague.submitDocument(on(claim));
    });
  });

  demo.at(3, async () => {
    const claim = await demo.draft(installer, { title: 'Kunshan commissioning' }, [
      hotel('Yushan Hotel', 466),
      taxi(74),
    ]);
    await installer.submitDocument(on(claim));
    const lineId = claim.lines.find(({ merchant }) => merchant === 'Yushan Hotel')?.id ?? '';
    demo.at(2, () => leader.approveDocument(on(claim)));
    demo.at(1, () =>
      accountant.lowerLine({ params: { id: claim.id, lineId }, body: { amount: 428, comment: 'Laundry is private' } }),
    );
  });

  const lost = { ...taxi(38), line: { receiptPaths: [] } };
  demo.claim(0, engineer, { title: 'Prototype parts' }, [supplies('Connectors, heat shrink', 186), lost], leader);
};
