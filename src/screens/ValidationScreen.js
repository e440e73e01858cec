import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FramePicture } from '../components/frames/FramePicture';
import { Columns, Footer, Header, Screen, ScrollBody } from '../components/layout';
import { Button, Section, Text } from '../components/ui';
import { ByteOrderPicker } from '../components/validation/ByteOrderPicker';
import { HeaderTable } from '../components/validation/HeaderTable';
import { hasByteOrder } from '../core/ser/layout';
import { PICTURE_SIDE } from '../hooks/usePreview';
import { useReview } from '../hooks/useReview';
import { text } from '../i18n';
import { RADIUS } from '../theme';
import { clamp } from '../utils/math';

export function ValidationScreen({ navigation, route }) {
  const { review, source } = useReview(route.params.reviewId);
  const [byteOrder, setByteOrder] = useState(null);
  const needsByteOrder = hasByteOrder(source) && byteOrder === null;

  function startAnalysis() {
    if (navigation.isFocused()) {
      navigation.replace('Analysis', { reviewId: review.id, settings: { byteOrder } });
    }
  }

  return (
    <Screen>
      <Header
        title={text.validation.title}
        subtitle={text.common.fileSummary(source.fileName, source.sizeBytes)}
      />
      <ScrollBody>
        <Columns>
          {hasByteOrder(source) ? (
            <ByteOrderPicker source={source} value={byteOrder} onChange={setByteOrder} />
          ) : (
            <Section title={text.validation.firstFrame}>
              <FramePicture
                request={{
                  source,
                  byteOrder,
                  frameIndex: 0,
                  region: review.region,
                  maxSide: PICTURE_SIDE,
                }}
                style={[
                  styles.picture,
                  { aspectRatio: clamp(source.width / source.height, 4 / 3, 2) },
                ]}
              />
            </Section>
          )}
          <HeaderTable source={source} />
        </Columns>
      </ScrollBody>
      <Footer hasDivider>
        {needsByteOrder && (
          <Text size="caption" color="textSecondary" align="center">
            {text.validation.chooseByteOrder}
          </Text>
        )}
        <Button
          title={text.validation.analyze(source.frameCount)}
          disabled={needsByteOrder}
          onPress={startAnalysis}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS.lg },
});
