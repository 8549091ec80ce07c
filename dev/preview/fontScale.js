// Imitates the system's text size. It scales each text element once, when it
// appears.
import {Dimensions} from 'react-native';
import {ICON_FONT_FAMILY} from './fonts';

// react-native-web sets `dir` on Text, and renders nested Text as a span.
const TEXT_SELECTOR = '[dir], span, input, textarea, select';
// The native wheels keep their size.
const DATE_PICKER_SELECTOR = ':has(> [data-testid="date-picker-input"])';

/** react-native-web drops this prop, so it is read from the React element. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey]?.return;
  // The components between this element and its parent element made it.
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    fiber = fiber.return;
  }
  return Infinity;
}

function measureText(element) {
  const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
  const isInherited =
    element.tagName === 'SPAN' &&
    !element.style.fontSize &&
    fontSize === getComputedStyle(element.parentElement).fontSize;
  const isScalable =
    !isInherited &&
    !fontFamily.includes(ICON_FONT_FAMILY) &&
    !element.closest(DATE_PICKER_SELECTOR);
  return {element, fontSize, lineHeight, isScalable};
}

export function applyFontScale(fontScale) {
  const visitedElements = new WeakSet();
  const scaleLength = (length, scale) =>
    length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;

  function scaleNewText() {
    const measurements = [...document.body.querySelectorAll(TEXT_SELECTOR)]
      .filter(element => !visitedElements.has(element))
      .map(measureText);
    for (const {element, fontSize, lineHeight, isScalable} of measurements) {
      visitedElements.add(element);
      if (isScalable) {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        element.style.fontSize = scaleLength(fontSize, scale);
        element.style.lineHeight = scaleLength(lineHeight, scale);
      }
    }
  }

  function reportFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }

  new MutationObserver(scaleNewText).observe(document.body, {
    childList: true,
    subtree: true,
  });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
