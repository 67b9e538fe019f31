import { randomUUID } from 'node:crypto';
import { on } from '@defray/server/testing';
import { drawReceipt } from '../../receipt';
import { HOME_CURRENCY, type Scene } from '../demo';
import { banquet, hotel, taxi, train } from '../purchases';

/** A question that was settled in the chat, one that still waits, and confidential messages read and unread. */
export const chat: Scene = (demo) => {
  const { employee, leader } = demo.people;

  demo.at(2, async () => {
    const dinner = banquet('Harbour Seafood', 860);
    const purchases = [train('Shanghai–Ningbo', 288), hotel('Yongjiang Inn', 398), dinner, taxi(74)];
    const claim = await demo.draft(employee, { title: 'Ningbo port survey' }, purchases);
    await employee.submitDocument(on(claim));
    const lineOf = (name: string) => claim.lines.find(({ merchant }) => merchant === name)?.id;

    demo.at(1, async () => {
      await leader.postMessage(
        on(claim, { text: 'Who was at this dinner?', question: true, lineId: lineOf(dinner.merchant) }),
      );
      await employee.readThread(on(claim));
      await employee.postMessage(
        on(claim, { text: 'Three engineers from the port and me. Here is the itemised bill.' }),
      );
      const bill = await employee.uploadFile({
        params: { id: randomUUID() },
        query: { name: 'itemised-bill.jpg' },
        body: await drawReceipt({ ...dinner, currency: HOME_CURRENCY, date: demo.date(-2) }),
      });
      await employee.postMessage(on(claim, { imagePath: bill.path }));
      await leader.readMessage(
        on(await employee.postMessage(on(claim, { text: 'They hinted at a tender in March.', confidential: true }))),
      );
      await leader.readThread(on(claim));
    });

    demo.at(0, async () => {
      await leader.postMessage(
        on(claim, { text: 'Keep the tender to yourself until Grace has spoken to them.', confidential: true }),
      );
      await leader.postMessage(
        on(claim, {
          text: 'One more: did the hotel give you a VAT invoice?',
          question: true,
          lineId: lineOf('Yongjiang Inn'),
        }),
      );
    });
  });
};
