// Stands in for the phone's text size setting, which react-native-web ignores.
import { flushSync } from 'react-dom';
import { Dimensions } from 'react-native';

let currentFontScale = 1;
let styleOverrides = [];

// Registered before any component's listener, so useWindowDimensions receives the changed value.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = currentFontScale;
});

/** Reads the props that limit scaling from React's tree, because they do not reach the DOM. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function computeScaledStyle(element) {
  const scale = Math.min(currentFontScale, getMaxFontScale(element));
  const scaleLength = (length) =>
    length === 'normal' ? length : `${parseFloat(length) * scale}px`;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
}

/** Scales the text that is rendered at the time of the call. */
export function setFontScale(fontScale) {
  if (fontScale === currentFontScale) return;
  currentFontScale = fontScale;
  flushSync(() => window.visualViewport.dispatchEvent(new Event('resize')));

  // A filling animation overrides React's inline styles without changing them.
  styleOverrides.forEach((animation) => animation.cancel());
  const elements = [...document.querySelectorAll('#root :is([dir=auto], span, input, textarea)')];
  const styles = fontScale === 1 ? [] : elements.map(computeScaledStyle);
  styleOverrides = styles.map((style, index) =>
    elements[index].animate(style, { fill: 'forwards' }),
  );
}
