import { useSheetStore } from '../../hooks/useAppState';
import { UnlockSheet } from '../purchase/UnlockSheet';
import { DeleteSheet } from '../reviews/DeleteSheet';
import { RenameSheet } from '../reviews/RenameSheet';
import { ReviewMenuSheet } from '../reviews/ReviewMenuSheet';
import { ConfirmationSheet, ErrorSheet } from './MessageSheets';

const SHEETS = {
  confirmation: ConfirmationSheet,
  stopExport: ConfirmationSheet,
  error: ErrorSheet,
  reviewMenu: ReviewMenuSheet,
  rename: RenameSheet,
  delete: DeleteSheet,
  unlock: UnlockSheet,
};

export function SheetHost() {
  const sheet = useSheetStore(state => state.sheet);
  if (sheet === null) {
    return null;
  }
  const SheetComponent = SHEETS[sheet.name];
  return <SheetComponent key={sheet.id} {...sheet.props} onClose={sheet.close} />;
}
