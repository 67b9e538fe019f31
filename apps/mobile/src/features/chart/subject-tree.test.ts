import { Chart, SUBJECT_DEFAULTS } from '@defray/core';
import { nextCodeUnder } from './subject-tree';

test.each([
  ['6100', ['6110', '6120', '6190'], '6130'],
  ['5602', ['5602.01', '5602.02'], '5602.03'],
  ['5602', ['5602001', '5602002'], '5602003'],
  ['0410', [], '0410.01'],
  ['6100', ['6190'], ''],
])('under %s, after %j, the suggested code is “%s”', (parent, children, suggested) => {
  const subject = (code, parentId = null) => ({ ...SUBJECT_DEFAULTS, id: code, code, name: code, parentId });
  const chart = new Chart([], [subject(parent), ...children.map((code) => subject(code, parent))]);
  expect(nextCodeUnder(chart, parent)).toBe(suggested);
});
