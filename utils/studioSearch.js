import Fuse from 'fuse.js';

const FUSE_OPTIONS = {
  // One key for both fields lets a query such as "northside london" span them.
  keys: [{ name: 'nameAndCity', getFn: ({ name, city }) => `${name} ${city}` }],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.3,
};

/** Returns the function that lists the `studios` in which every typed word matches, best first. */
export function createStudioSearch(studios) {
  const fuse = new Fuse(studios, FUSE_OPTIONS);
  return (searchText) => {
    const words = searchText.split(/[\s,]+/).filter(Boolean);
    if (words.length === 0) return studios;
    return fuse.search({ $and: words.map((word) => ({ nameAndCity: word })) }).map(({ item }) => item);
  };
}
