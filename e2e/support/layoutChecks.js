// Each function runs in the page, and returns a description of every element that fails it.

/** Finds text that is wider than its own box, or that reaches past a side of an ancestor. */
function findHorizontalOverflow() {
  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const bounds = parent.getBoundingClientRect();
      const { overflowX, borderRadius } = getComputedStyle(parent);
      const isContainer = overflowX !== 'visible' || borderRadius !== '0px';
      if (isContainer && (left < bounds.left - 1 || right > bounds.right + 1)) return true;
    }
    return element.scrollWidth > element.clientWidth + 1;
  }

  return [...document.querySelectorAll('#root [dir=auto]:not(input, textarea)')]
    .filter((element) => element.checkVisibility() && isOverflowing(element))
    .map((element) => element.textContent);
}

function findSmallTargets(minSize) {
  const controls = ':is(button, input, textarea, [role=button], [role=tab], [aria-checked])';
  return [...document.querySelectorAll(`#root ${controls}:not([aria-hidden=true] *)`)]
    .filter((element) => element.checkVisibility())
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((element) => element.ariaLabel ?? element.textContent);
}

module.exports = { findHorizontalOverflow, findSmallTargets };
