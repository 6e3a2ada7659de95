import { getAvatarColorIndex, getInitials } from './avatar';

describe('getInitials', () => {
  it.each([
    ['Maya Chen', 'MC'],
    ['  mary jane   watson ', 'MW'],
    ['HillSeeker', 'HS'],
    ['sam', 'S'],
    ['Ольга Петрова', 'ОП'],
    ['李小龙', '李'],
    ['e\u0301mile zola', 'E\u0301Z'],
    ['🚴🏽‍♀️ Priya', '🚴🏽‍♀️P'],
    ['🇳🇴🇸🇪', '🇳🇴'],
    ['', ''],
  ])('maps "%s" to "%s"', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
  });
});

describe('getAvatarColorIndex', () => {
  it('uses every index below colorCount and no other', () => {
    const names = Array.from({ length: 100 }, (_, index) => `Indoor cyclist 🚴 ${index}`);

    const indexes = new Set(names.map((name) => getAvatarColorIndex(name, 4)));

    expect(indexes).toEqual(new Set([0, 1, 2, 3]));
  });
});
