import { Dimensions } from 'react-native';

// A browser has no system font size, so the gallery enlarges the rendered text as a phone would.

const scaledElements = new WeakSet();
let observer = null;

/** react-native-web drops the scaling props, so they are read from React's tree. */
function getScaleLimit(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleNewText(fontScale) {
  const measurements = [...document.querySelectorAll('#root :is([dir=auto], [dir=auto] span)')]
    .filter((element) => !scaledElements.has(element))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });

  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getScaleLimit(element));
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    scaledElements.add(element);
  }
}

/** Applies `fontScale` to the text that is rendered from now on, and to `useWindowDimensions`. */
export function setFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  observer?.disconnect();
  if (fontScale === 1) return;
  observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
