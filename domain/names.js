export const getDisplayName = (user) => user.preferredName || user.legalName || null;

/** Returns the whole preferred name, or else the first word of the legal name. */
export const getGreetingName = (user) => user.preferredName || (user.legalName ?? '').split(' ')[0];

export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => Array.from(word)[0]?.toUpperCase() ?? '').join('');
}

/** The name by which classmates and instructors find a user. A preferred name hides the legal given names. */
export function getPublicName({ legalName, preferredName }) {
  if (!preferredName) return legalName ?? '';
  const [, ...laterWords] = (legalName ?? '').split(/\s+/);
  return [preferredName, ...laterWords.slice(-1)].join(' ');
}

/** Lowercases `text` and strips accents and apostrophes, for stored search keys and search queries. */
export const normalizeSearchText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
