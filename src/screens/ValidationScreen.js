import { useState } from 'react';
import { DetailView, Footer, Header, Screen } from '../components/layout';
import { Button, Text } from '../components/ui';
import { ByteOrderPicker } from '../components/validation/ByteOrderPicker';
import { FirstFrame } from '../components/validation/FirstFrame';
import { HeaderTable } from '../components/validation/HeaderTable';
import { hasByteOrder } from '../core/ser/layout';
import { useReview } from '../hooks/useReview';
import { text } from '../i18n';

export function ValidationScreen({ navigation, route }) {
  const { review, source } = useReview(route.params.reviewId);
  const [byteOrder, setByteOrder] = useState(null);
  const needsByteOrder = hasByteOrder(source) && byteOrder === null;

  function startAnalysis() {
    if (navigation.isFocused()) {
      navigation.replace('Analysis', { reviewId: review.id, settings: { byteOrder } });
    }
  }

  const picture = hasByteOrder(source) ? (
    <ByteOrderPicker source={source} value={byteOrder} onChange={setByteOrder} />
  ) : (
    <FirstFrame source={source} />
  );
  const footer = (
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
  );

  return (
    <Screen>
      <Header
        title={text.validation.title}
        subtitle={text.common.fileSummary(source.fileName, source.sizeBytes)}
      />
      <DetailView picture={picture} footer={footer}>
        <HeaderTable source={source} />
      </DetailView>
    </Screen>
  );
}
