import { useCallback, useState } from 'react';
import { classifySettingsChange, getSettings } from '../core/review/review';
import {
  formatRegionFields,
  parseKeepPercentField,
  parseRegionFields,
} from '../core/review/settingsForm';

/**
 * The unsaved settings. Field texts are kept exactly as typed, and `settings` holds the last valid
 * value of each, so that the picture and the sizes stay meaningful during an edit.
 */
export function useSettingsForm(review, source) {
  const [settings, setSettings] = useState(() => getSettings(review));
  const [regionTexts, setRegionTexts] = useState(() => formatRegionFields(review.region));
  const [keepPercentText, setKeepPercentText] = useState(String(review.keepPercent));

  const updateSettings = useCallback(
    fields => setSettings(previous => ({ ...previous, ...fields })),
    [],
  );

  const setRegion = useCallback(
    region => {
      updateSettings({ region });
      setRegionTexts(formatRegionFields(region));
    },
    [updateSettings],
  );

  function editRegionField(name, fieldText) {
    const texts = { ...regionTexts, [name]: fieldText };
    setRegionTexts(texts);
    updateSettings({ region: parseRegionFields(texts, source).region ?? settings.region });
  }

  function editKeepPercent(fieldText) {
    setKeepPercentText(fieldText);
    updateSettings({ keepPercent: parseKeepPercentField(fieldText).value ?? settings.keepPercent });
  }

  const parsedRegion = parseRegionFields(regionTexts, source);
  const errors = {
    ...parsedRegion.errors,
    keepPercent: parseKeepPercentField(keepPercentText).error,
  };

  const change = classifySettingsChange(review, settings);

  return {
    settings,
    regionTexts,
    keepPercentText,
    errors,
    isRegionValid: parsedRegion.region !== null,
    isValid: !Object.values(errors).some(Boolean),
    change,
    resetsDecisions: change === 'rescore' || change === 'reselect',
    updateSettings,
    setRegion,
    editRegionField,
    editKeepPercent,
  };
}
