import { countCharacters } from '../utils/text';
import AppText from './AppText';

const MAX_LARGE_TITLE_LENGTH = 20;

export function isLongTitle(text) {
  return countCharacters(text) > MAX_LARGE_TITLE_LENGTH;
}

export function getTitleVariant(text) {
  return isLongTitle(text) ? 'longTitle' : 'title';
}

/** A screen's title, in smaller type if `text` is long. */
export default function Title({ text, ...props }) {
  return (
    <AppText role="heading" variant={getTitleVariant(text)} maxFontSizeMultiplier={1.5} {...props}>
      {text}
    </AppText>
  );
}
