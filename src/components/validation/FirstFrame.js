import { StyleSheet } from 'react-native';
import { getFullRegion } from '../../core/region/region';
import { PICTURE_SIDE } from '../../hooks/usePreview';
import { text } from '../../i18n';
import { COLORS, RADIUS } from '../../theme';
import { clamp } from '../../utils/math';
import { FramePicture } from '../frames/FramePicture';
import { Section } from '../ui';

/** Frame 0 of a capture that has no byte order to choose. */
export function FirstFrame({ source }) {
  const region = getFullRegion(source);
  const aspectRatio = clamp(source.width / source.height, 1.5, 2);
  return (
    <Section title={text.validation.firstFrame}>
      <FramePicture
        request={{ source, byteOrder: null, frameIndex: 0, region, maxSide: PICTURE_SIDE }}
        style={[styles.picture, { aspectRatio }]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.lg, borderWidth: 1, borderColor: COLORS.surfaceRaised },
});
