import { Dimensions } from 'react-native';

// A browser has no system font size, so the gallery enlarges the rendered text as a phone would.

const scaledElements = new WeakSet();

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

/** Sets the `fontScale` that `useWindowDimensions` returns. */
export function setWindowFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
}

/** Enlarges the text that has been rendered since the last call. */
export function scaleText(fontScale) {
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
