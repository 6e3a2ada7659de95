import { createStudioSearch } from './studioSearch';

const studios = [
  { name: 'Harbour Spin', city: 'Sydney' },
  { name: 'Northside Cycle', city: 'London' },
  { name: 'Pedal Works', city: 'São Paulo' },
  { name: 'Vélo Atelier', city: 'Montréal' },
];

const searchNames = (text) => createStudioSearch(studios)(text).map(({ name }) => name);

it.each([
  ['NORTHSIDE ', 'Northside Cycle'],
  ['nortside', 'Northside Cycle'],
  ['north side', 'Northside Cycle'],
  ['london, northside', 'Northside Cycle'],
  ['harbor', 'Harbour Spin'],
  ['sidney', 'Harbour Spin'],
  ['sao paolo', 'Pedal Works'],
  ['velo ateleir', 'Vélo Atelier'],
  ['montreal', 'Vélo Atelier'],
])('finds %j', (text, name) => {
  expect(searchNames(text)).toEqual([name]);
});

it('lists every studio for blank text', () => {
  expect(searchNames(' ')).toHaveLength(studios.length);
});

it('lists no studio for unrelated text', () => {
  expect(searchNames('berlin')).toEqual([]);
});
