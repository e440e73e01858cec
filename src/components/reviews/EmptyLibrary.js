import { Image, StyleSheet, View } from 'react-native';
import blurredFrame from '../../../assets/images/sample-blurred.png';
import sharpFrame from '../../../assets/images/sample-sharp.png';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { COLORS, RADIUS, SPACING } from '../../theme';
import { clamp } from '../../utils/math';
import { ScrollBody } from '../layout';
import { CheckMark, Icon, Text } from '../ui';

function FrameFan({ side }) {
  const getBlurredStyle = direction => ({
    width: side * 0.74,
    height: side * 0.74,
    transform: [
      { translateX: direction * side * 0.55 },
      { translateY: side * 0.13 },
      { rotate: `${direction * 9}deg` },
    ],
  });
  return (
    <View aria-hidden style={[styles.fan, { width: side * 2, height: side * 1.1 }]}>
      {[-1, 1].map(direction => (
        <Image
          key={direction}
          source={blurredFrame}
          style={[styles.blurredFrame, getBlurredStyle(direction)]}
        />
      ))}
      <View style={[styles.sharpFrame, { width: side, height: side }]}>
        <Image source={sharpFrame} style={styles.sharpImage} />
        <View style={styles.mark}>
          <CheckMark isChecked size={26} />
        </View>
      </View>
    </View>
  );
}

export function EmptyLibrary() {
  const { width, height, isShort } = useLayout();
  const side = clamp(Math.min(width * 0.44, height * (isShort ? 0.36 : 0.23)), 112, 260);
  return (
    <ScrollBody contentStyle={[styles.content, isShort && styles.shortContent]}>
      <FrameFan side={side} />
      <View style={styles.copy}>
        <Text role="heading" size="display" weight="bold" align="center">
          {text.reviews.emptyTitle}
        </Text>
        <Text color="textSecondary" align="center">
          {text.reviews.emptyMessage}
        </Text>
        <View style={styles.privacy}>
          <Icon name="lock-closed-outline" size={14} color="textMuted" />
          <Text size="caption" color="textMuted">
            {text.reviews.privacy}
          </Text>
        </View>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  shortContent: { flexDirection: 'row' },
  fan: { alignItems: 'center', justifyContent: 'center' },
  blurredFrame: { position: 'absolute', borderRadius: RADIUS.lg, opacity: 0.5 },
  sharpFrame: {
    borderRadius: RADIUS.xl,
    borderWidth: 2,
    borderColor: COLORS.accent,
    overflow: 'hidden',
  },
  sharpImage: { width: '100%', height: '100%' },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  copy: { flexShrink: 1, maxWidth: 310, gap: SPACING.sm },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
});
