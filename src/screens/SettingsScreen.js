import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Footer, Header, Screen, ScrollBody, SplitView } from '../components/layout';
import { ExportSection } from '../components/settings/ExportSection';
import { KeepSection } from '../components/settings/KeepSection';
import { RegionFields } from '../components/settings/RegionFields';
import { RegionGuidance } from '../components/settings/RegionGuidance';
import { RegionPicture } from '../components/settings/RegionPicture';
import { RegionPresets } from '../components/settings/RegionPresets';
import { Button, ListCard, Section, SwitchRow } from '../components/ui';
import { ByteOrderPicker } from '../components/validation/ByteOrderPicker';
import { hasByteOrder } from '../core/ser/layout';
import { useLayout } from '../hooks/useLayout';
import { isPaidRegionChange, usePaidFeatures } from '../hooks/usePaidFeatures';
import { useRegionCanvas } from '../hooks/useRegionCanvas';
import { useReview } from '../hooks/useReview';
import { useSettingsForm } from '../hooks/useSettingsForm';
import { useSettingsSave } from '../hooks/useSettingsSave';
import { text } from '../i18n';
import { SPACING } from '../theme';
import { formatPixelSize } from '../utils/format';

/** Keeps a field's error message above the keyboard too. */
const KEYBOARD_CLEARANCE = 56;

export function SettingsScreen({ route }) {
  const { review, source } = useReview(route.params.reviewId);
  const { isWide } = useLayout();
  const { isLocked } = usePaidFeatures();
  const form = useSettingsForm(review, source);
  const saveSettings = useSettingsSave(review, source, form);
  const [frameIndex, setFrameIndex] = useState(review.bestFrameIndex);
  const canvas = useRegionCanvas(source);
  const { settings, change, updateSettings } = form;

  function applyPreset(region) {
    form.setRegion(region);
    canvas.showInitialView();
  }

  const picture = (
    <RegionPicture
      canvas={canvas}
      source={source}
      form={form}
      frameIndex={frameIndex}
      onFrameChange={setFrameIndex}
    />
  );
  const controls = (
    <>
      <ScrollBody as={KeyboardAwareScrollView} bottomOffset={KEYBOARD_CLEARANCE}>
        <Section
          title={text.settings.region}
          detail={formatPixelSize(settings.region.w, settings.region.h)}
        >
          {!isWide && picture}
          <RegionPresets source={source} settings={settings} onSelect={applyPreset} />
          <RegionFields
            texts={form.regionTexts}
            errors={form.errors}
            onEdit={form.editRegionField}
          />
          {form.isRegionValid && (
            <RegionGuidance source={source} settings={settings} frameIndex={frameIndex} />
          )}
          <ListCard>
            <SwitchRow
              title={text.settings.reduceNoise}
              detail={text.settings.reduceNoiseDetail}
              isOn={settings.reduceNoise}
              onChange={reduceNoise => updateSettings({ reduceNoise })}
            />
          </ListCard>
        </Section>
        <KeepSection source={source} form={form} />
        <ExportSection review={review} source={source} form={form} />
        {hasByteOrder(source) && (
          <ByteOrderPicker
            source={source}
            value={settings.byteOrder}
            onChange={byteOrder => updateSettings({ byteOrder })}
          />
        )}
      </ScrollBody>
      <Footer hasDivider>
        <Button
          title={form.resetsDecisions ? text.settings.saveAndRescore : text.common.save}
          isLocked={isLocked && isPaidRegionChange(review, source, settings.region)}
          disabled={!form.isValid || change === 'none'}
          onPress={saveSettings}
        />
      </Footer>
    </>
  );

  return (
    <Screen>
      <Header title={text.settings.title} subtitle={review.name} />
      {isWide ? (
        <SplitView panel={controls}>
          <View style={styles.pictureArea}>{picture}</View>
        </SplitView>
      ) : (
        controls
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pictureArea: { flex: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
