import { Dimensions } from 'react-native';
import { TYPE_SCALE } from '../../src/theme';

/** Enlarges text as a phone's text size setting does. A browser has no such setting. */
export function simulateFontScale(fontScale) {
  for (const style of Object.values(TYPE_SCALE)) {
    style.fontSize *= fontScale;
    style.lineHeight *= fontScale;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
}
