// `?fontScale=1.5` enlarges text as a phone's text size setting does. A browser has no such setting.
// This module loads before the components, whose styles read the type scale once.
import { Dimensions } from 'react-native';
import { TYPE_SCALE } from '../../src/theme';

const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);

for (const style of Object.values(TYPE_SCALE)) {
  style.fontSize *= fontScale;
  style.lineHeight *= fontScale;
}

const getDimensions = Dimensions.get;
Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
