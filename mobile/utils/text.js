export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Removes the zero-width spaces and direction marks of pasted text, as the server does. */
export function removeFormattingCharacters(text) {
  return text.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');
}

/** Counts code points after composing accents, as the server does. */
export function countCharacters(text) {
  return [...text.normalize('NFC')].length;
}

/** Removes case and accents, so that "chloe" finds "Chloé". */
function normalizeSearchText(text) {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the items whose text contains every word of `searchText`. */
export function filterBySearchText(items, searchText, getText) {
  const words = normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
  return items.filter((item) =>
    words.every((word) => normalizeSearchText(getText(item)).includes(word)),
  );
}

/** "1 space" or "2 spaces" */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "MK" for "Maja Kovač" */
export function formatInitials(displayName) {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return (initials[0] + (initials.length > 1 ? initials.at(-1) : '')).toUpperCase();
}

/** "apt 12", with a no-break space. */
function formatApartment({ apartment }) {
  return `apt\u00a0${apartment}`;
}

/** "Ana Novak · apt 12", for a line of its own. */
export function formatNeighbourLine(neighbour) {
  return neighbour
    ? `${neighbour.displayName} · ${formatApartment(neighbour)}`
    : 'A former neighbour';
}

/** "Ben (apt 4)", for use inside a sentence. */
export function formatNeighbour(neighbour) {
  return neighbour
    ? `${neighbour.displayName} (${formatApartment(neighbour)})`
    : 'A former neighbour';
}
