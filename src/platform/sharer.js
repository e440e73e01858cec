import { findNodeHandle, Platform, Share as ReactNativeShare } from 'react-native';
import Share from 'react-native-share';
import { encodePath, resolvePath } from './paths';

/** Sharer over the system share sheet. */
export const sharer = {
  /**
   * Resolves when the sheet closes, whether or not the user shared the file. `anchor` is an
   * optional ref to the view at which the iPad's popover points.
   */
  async shareFile({ path, mimeType, anchor }) {
    const url = `file://${encodePath(resolvePath(path))}`;
    if (Platform.isPad && anchor?.current) {
      // The `anchor` option of react-native-share 12.3 crashes: its iOS module reads a `bridge`
      // property that it does not synthesize. React Native's own module opens the same sheet.
      await ReactNativeShare.share({ url }, { anchor: findNodeHandle(anchor.current) });
    } else {
      await Share.open({ url, type: mimeType, failOnCancel: false });
    }
  },
};
