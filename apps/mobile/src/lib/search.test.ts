import { search } from './search';

const PEOPLE = ['Joanna Li Sales', 'Anna Núñez Finance', '张伟 zhang wei zhangwei zw Sales'];

test.each([
  ['  ', [0, 1, 2]],
  ['anna', [1, 0]],
  ['NUNEZ', [1]],
  ['ｚｗ', [2]],
  ['伟', [2]],
  ['sales li', [0]],
  ['anna zhang', []],
])('“%s” finds %j', (query, expected) => {
  expect(search(PEOPLE, query, String)).toEqual(expected.map((index) => PEOPLE[index]));
});
