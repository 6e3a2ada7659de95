import Fuse from 'fuse.js';

const FUSE_OPTIONS = {
  // One key for both fields lets a query such as "northside london" span them.
  keys: [{ name: 'nameAndCity', getFn: ({ name, city }) => `${name} ${city}` }],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.3,
};

const MIN_TYPO_TOLERANT_LENGTH = 4;

export const splitSearchWords = (searchText) => searchText.split(/[\s,]+/).filter(Boolean);

/** One typo leaves one half of `word` intact. A word too short for a typo to be tolerated gives no halves. */
export function splitIntoHalves(word) {
  const characters = [...word];
  if (characters.length < MIN_TYPO_TOLERANT_LENGTH) return [];
  const middleIndex = Math.ceil(characters.length / 2);
  return [characters.slice(0, middleIndex).join(''), characters.slice(middleIndex).join('')];
}

/** Returns the function that lists the `studios` in which every typed word matches, best first. */
export function createStudioSearch(studios) {
  const fuse = new Fuse(studios, FUSE_OPTIONS);
  return (searchText) => {
    const words = splitSearchWords(searchText);
    if (words.length === 0) return studios;
    return fuse.search({ $and: words.map((word) => ({ nameAndCity: word })) }).map(({ item }) => item);
  };
}
