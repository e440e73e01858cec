import './simulateFontScale';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPreviewAdapters } from './previewAdapters';

const purchaseScenario = new URLSearchParams(location.search).get('purchase') ?? 'locked';
let runningApp = null;

/** Starts the app on `adapters`, or as a fresh install. */
function launchApp(adapters = createPreviewAdapters(purchaseScenario)) {
  runningApp?.unmount();
  runningApp = AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters },
  });
  // End-to-end tests restart the app, and reach its error states through the fakes.
  window.preview = { adapters, launchApp };
}

AppRegistry.registerComponent(appName, () => App);
launchApp();
