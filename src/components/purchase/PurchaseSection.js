import { useEntitlementStore, useSheetStore } from '../../hooks/useAppState';
import { text } from '../../i18n';
import { ListCard, ListRow, Section } from '../ui';

/** A restore reports its progress and outcome in the unlock sheet. */
export function PurchaseSection() {
  const isUnlocked = useEntitlementStore(state => state.isUnlocked);
  const restore = useEntitlementStore(state => state.restore);
  const openSheet = useSheetStore(state => state.openSheet);

  function restorePurchase() {
    restore();
    openSheet('unlock');
  }

  return (
    <Section title={text.about.purchase}>
      <ListCard>
        {isUnlocked ? (
          <ListRow
            icon="lock-open-outline"
            tone="success"
            title={text.about.unlocked}
            detail={text.about.unlockedDetail}
          />
        ) : (
          <ListRow
            icon="lock-open-outline"
            title={text.purchase.title}
            detail={text.purchase.subtitle}
            onPress={() => openSheet('unlock')}
          />
        )}
        <ListRow
          icon="refresh"
          title={text.purchase.restore}
          detail={text.about.restoreDetail}
          onPress={restorePurchase}
        />
      </ListCard>
    </Section>
  );
}
