// Form field rules. Their limits are generated from the server's.
import { string } from 'yup';

import limits from '../api/limits.json';
import { getMessageForCode } from './errorMessages';
import { removeSeparators } from './inviteCode';
import { countCharacters, removeFormattingCharacters } from './text';

const typedText = string().transform(removeFormattingCharacters).trim();

function limitLength(schema, maxLength) {
  const message = `Use at most ${maxLength} characters.`;
  return schema.test('maxLength', message, (value = '') => countCharacters(value) <= maxLength);
}

function createTextField(maxLength) {
  return limitLength(typedText, maxLength);
}

function createCodeField(length, message) {
  return typedText.test(
    'length',
    message,
    (value = '') => removeSeparators(value).length === length,
  );
}

export const fields = {
  email: createTextField(limits.MAX_EMAIL_LENGTH)
    .required('Enter your e-mail address.')
    .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, getMessageForCode('invalid_email')),
  password: limitLength(string(), limits.MAX_PASSWORD_LENGTH).required('Enter your password.'),
  newPassword: limitLength(string(), limits.MAX_PASSWORD_LENGTH).test(
    'minLength',
    `Use at least ${limits.MIN_PASSWORD_LENGTH} characters.`,
    (value = '') => countCharacters(value) >= limits.MIN_PASSWORD_LENGTH,
  ),
  resetCode: createCodeField(
    limits.RESET_CODE_LENGTH,
    `Enter the ${limits.RESET_CODE_LENGTH} digits from the e-mail.`,
  ),
  displayName: createTextField(limits.MAX_DISPLAY_NAME_LENGTH).required('Enter your name.'),
  apartment: createTextField(limits.MAX_APARTMENT_LENGTH).required('Enter your apartment number.'),
  buildingName: createTextField(limits.MAX_BUILDING_NAME_LENGTH).required(
    "Enter the building's name.",
  ),
  streetLabel: createTextField(limits.MAX_STREET_LABEL_LENGTH),
  inviteCode: createCodeField(
    limits.INVITE_CODE_LENGTH,
    `An invitation code has ${limits.INVITE_CODE_LENGTH} characters.`,
  ),
  spaceLabel: createTextField(limits.MAX_SPACE_LABEL_LENGTH).required(
    "Enter the space's number or name.",
  ),
  spaceNote: createTextField(limits.MAX_SPACE_NOTE_LENGTH),
};
