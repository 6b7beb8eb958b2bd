import { buildInviteMessage, parseInviteLink, spellInviteCode } from '../../utils/inviteCode';
import { filterBySearchText, formatInitials } from '../../utils/text';
import { fields } from '../../utils/validation';
import { BUILDING } from '../support/factories';

test.each([
  ['nextbay://join/k7m4xq2p', 'K7M4XQ2P'],
  ['nextbay://join/K7M4XQ2P/?source=qr', 'K7M4XQ2P'],
  ['exp://localhost:8081/--/join/K7M4XQ2P', 'K7M4XQ2P'],
  ['nextbay://join/K7M4XQ2P9', null],
  ['nextbay://join/', null],
])('parseInviteLink reads %s as %s', (url, expected) => {
  expect(parseInviteLink(url)).toBe(expected);
});

test('the invitation holds the plain code and the link', () => {
  const message = buildInviteMessage(BUILDING);

  expect(message).toContain('code: K7M4XQ2P');
  expect(message).toContain('nextbay://join/K7M4XQ2P');
});

test('spellInviteCode separates the characters', () => {
  expect(spellInviteCode('K7M4')).toBe('K, 7, M, 4');
});

test('filterBySearchText ignores case, accents and word order', () => {
  expect(filterBySearchText(['Chloé Martin', 'Ben Martin'], ' martin CHLOE', String)).toEqual([
    'Chloé Martin',
  ]);
});

test.each([
  ['ben', 'B'],
  ['Maja van Kovač', 'MK'],
  ['🚗 Ben', '🚗B'],
])('formatInitials shows "%s" as %s', (displayName, expected) => {
  expect(formatInitials(displayName)).toBe(expected);
});

describe('form fields', () => {
  test.each([
    ['email', 'outer spaces', ' Ben@Example.com '],
    ['displayName', '40 emoji', '🚗'.repeat(40)],
    ['displayName', '40 decomposed accents', 'e\u0301'.repeat(40)],
    ['newPassword', '8 characters with outer spaces', ' 234567 '],
    ['inviteCode', 'spaces and hyphens', 'k7m4 - xq2p'],
    ['inviteCode', 'a pasted direction mark', '\u200eK7M4XQ2P'],
    ['apartment', '10 characters between direction marks', '\u202a1234567890\u202c'],
    ['spaceNote', 'no text', ''],
  ])('%s accepts %s', (fieldName, _name, value) => {
    expect(fields[fieldName].isValidSync(value)).toBe(true);
  });

  test.each([
    ['email', 'no domain', 'ben@'],
    ['displayName', 'only spaces', '  '],
    ['displayName', '41 characters', 'a'.repeat(41)],
    ['apartment', '11 characters', 'a'.repeat(11)],
    ['newPassword', '7 characters', 'a'.repeat(7)],
    ['newPassword', '129 characters', 'a'.repeat(129)],
    ['inviteCode', '7 characters', 'K7M4XQ2'],
    ['spaceLabel', '31 characters', 'a'.repeat(31)],
    ['spaceNote', '121 characters', 'a'.repeat(121)],
  ])('%s refuses %s', (fieldName, _name, value) => {
    expect(fields[fieldName].isValidSync(value)).toBe(false);
  });
});
