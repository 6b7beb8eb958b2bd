import limits from '../api/limits.json';

// Matches nextbay://join/CODE, and the exp://HOST/--/join/CODE form that Expo Go delivers.
const INVITE_LINK_PATTERN = new RegExp(
  `/join/([A-Z0-9]{${limits.INVITE_CODE_LENGTH}})/?(?:[?#]|$)`,
  'i',
);

export function removeSeparators(text) {
  return text.replace(/[\s\-\u2010-\u2015\u2212]/g, '');
}

/** "K7M4 XQ2P" */
export function formatInviteCode(inviteCode) {
  const middleIndex = inviteCode.length / 2;
  return `${inviteCode.slice(0, middleIndex)} ${inviteCode.slice(middleIndex)}`;
}

/** "K, 7, M, …", which a screen reader reads one character at a time. */
export function spellInviteCode(inviteCode) {
  return [...inviteCode].join(', ');
}

export function buildInviteLink(inviteCode) {
  return `nextbay://join/${inviteCode}`;
}

/** Returns the code in an invitation link, or null for any other URL. */
export function parseInviteLink(url) {
  return INVITE_LINK_PATTERN.exec(url)?.[1].toUpperCase() ?? null;
}

export function buildInviteMessage({ name, inviteCode }) {
  return [
    `Join ${name} on Nextbay, where we lend each other our parking spaces for free.`,
    `Invitation code: ${inviteCode}`,
    buildInviteLink(inviteCode),
  ].join('\n');
}
