const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];
const originalValues = new WeakMap();

/**
 * Scales text as the system's text size setting does, which react-native-web does not implement.
 * It applies to styles from `StyleSheet.create` and ignores `maxFontSizeMultiplier`.
 */
export function setFontScale(fontScale) {
  const {sheet} = document.getElementById('react-native-stylesheet');
  for (const {style} of sheet.cssRules) {
    for (const property of SCALED_PROPERTIES) {
      if (style?.length === 1 && style[property].endsWith('px')) {
        const value = originalValues.get(style) ?? parseFloat(style[property]);
        originalValues.set(style, value);
        style[property] = `${value * fontScale}px`;
      }
    }
  }
}
