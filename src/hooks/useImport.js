import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeError } from '../i18n';
import { useServices } from './useAppState';
import { useExclusiveAction } from './useExclusiveAction';

/**
 * Runs an import and opens its result. `activity` is null, `{ pickedDocument }` while a file is
 * copied, or `{ fraction }` while the sample is generated.
 */
export function useImport() {
  const navigation = useNavigation();
  const { imports } = useServices();
  const [activity, setActivity] = useState(null);

  async function importPickedCapture() {
    let pickedDocument;
    const onPicked = picked => {
      pickedDocument = picked;
      setActivity({ pickedDocument });
    };
    try {
      return await imports.importPickedCapture({ onPicked });
    } catch (error) {
      const failedRule = describeError(error);
      if (!failedRule.advice) {
        throw error;
      }
      navigation.navigate('RefusedFile', { pickedDocument, failedRule });
      return null;
    }
  }

  function importSample() {
    setActivity({ fraction: 0 });
    return imports.importSample({ onProgress: fraction => setActivity({ fraction }) });
  }

  const [runImport] = useExclusiveAction(async importReview => {
    const reviewId = await importReview().finally(() => setActivity(null));
    if (reviewId !== null) {
      navigation.navigate('Validation', { reviewId });
    }
  });

  return {
    activity,
    startImport: () => runImport(importPickedCapture),
    startSample: () => runImport(importSample),
  };
}
