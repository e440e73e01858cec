import './simulateFontScale';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPreviewAdapters } from './previewAdapters';

const purchaseScenario = new URLSearchParams(location.search).get('purchase') ?? 'locked';
const adapters = createPreviewAdapters(purchaseScenario);
let runningApp = null;

function launchApp() {
  runningApp?.unmount();
  runningApp = AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters },
  });
}

AppRegistry.registerComponent(appName, () => App);
launchApp();

// Screenshots reach the error states through the fakes.
window.preview = { adapters, launchApp };
