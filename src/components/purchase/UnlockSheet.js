import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntitlementStore } from '../../hooks/useAppState';
import { useLayout } from '../../hooks/useLayout';
import { text } from '../../i18n';
import { SPACING } from '../../theme';
import { AppMark, Button, ListRow, Notice, Sheet, SheetHeading } from '../ui';

/** How long the thank-you shows before the interrupted action continues. */
const UNLOCKED_DURATION = 1400;

const FEATURE_ICONS = {
  compare: 'git-compare-outline',
  region: 'scan-outline',
  decisions: 'checkmark-done-outline',
  export: 'share-outline',
};

/** An owner's `status` is other than 'idle' only after tapping Restore purchase. */
function Unlocked({ status, onClose }) {
  useEffect(() => {
    const timeoutId = status === 'idle' ? setTimeout(onClose, UNLOCKED_DURATION) : undefined;
    return () => clearTimeout(timeoutId);
  }, [status, onClose]);
  return (
    <>
      <SheetHeading
        icon="lock-open-outline"
        tone="success"
        title={text.purchase.unlockedTitle}
        message={
          text.purchase.busyLabels[status] ??
          text.purchase.notices[status] ??
          text.purchase.unlockedMessage
        }
      />
      <Button title={text.purchase.continue} onPress={() => onClose()} />
    </>
  );
}

function PurchaseButton({ status, price, purchase, retryRequest }) {
  const busyLabel = text.purchase.busyLabels[status];
  if (busyLabel) {
    return <Button title={busyLabel} variant="secondary" isBusy />;
  }
  return price === null || status === 'unavailable' ? (
    <Button title={text.common.tryAgain} icon="refresh" onPress={retryRequest} />
  ) : (
    <Button title={text.purchase.unlock(price)} onPress={purchase} />
  );
}

/** The feature that the user asked for is listed first. */
function Offer({ feature, entitlement, onClose }) {
  const { isShort } = useLayout();
  const { status, restore } = entitlement;
  const notice = text.purchase.notices[status];
  const featureNames = new Set([feature, ...Object.keys(FEATURE_ICONS)]);
  return (
    <>
      <SheetHeading
        graphic={<AppMark size={52} />}
        title={text.purchase.title}
        message={text.purchase.subtitle}
      />
      <View style={styles.features}>
        {[...featureNames].map(name => (
          <ListRow
            key={name}
            icon={FEATURE_ICONS[name]}
            {...text.purchase.features[name]}
            style={[styles.feature, isShort && styles.halfFeature]}
          />
        ))}
      </View>
      {notice && (
        <Notice
          message={notice}
          tone={['unavailable', 'refused'].includes(status) ? 'danger' : 'accent'}
        />
      )}
      <PurchaseButton {...entitlement} />
      <View style={styles.links}>
        <Button
          title={text.purchase.restore}
          variant="plain"
          isCompact
          disabled={['purchasing', 'restoring'].includes(status)}
          onPress={restore}
        />
        <Button title={text.purchase.notNow} variant="plain" isCompact onPress={() => onClose()} />
      </View>
    </>
  );
}

export function UnlockSheet({ feature = 'compare', onClose }) {
  const entitlement = useEntitlementStore(state => state);
  const { isUnlocked, status, loadPrice, stopWaitingForRestore } = entitlement;
  useEffect(() => {
    loadPrice();
    return stopWaitingForRestore;
  }, [loadPrice, stopWaitingForRestore]);
  return (
    <Sheet onDismiss={() => onClose()}>
      {isUnlocked ? (
        <Unlocked status={status} onClose={onClose} />
      ) : (
        <Offer feature={feature} entitlement={entitlement} onClose={onClose} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  features: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: SPACING.xs },
  feature: { width: '100%', paddingHorizontal: 0, paddingVertical: SPACING.xs + 2 },
  halfFeature: { width: '50%', paddingRight: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
