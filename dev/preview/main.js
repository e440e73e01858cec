import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPreviewAdapters } from './previewAdapters';
import { simulateFontScale } from './simulateFontScale';

const parameters = new URLSearchParams(location.search);
const adapters = createPreviewAdapters(parameters.get('purchase') ?? 'locked');
let runningApp = null;

function launchApp() {
  runningApp?.unmount();
  runningApp = AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters },
  });
}

if (parameters.has('fontScale')) {
  simulateFontScale(Number(parameters.get('fontScale')));
}
AppRegistry.registerComponent(appName, () => App);
launchApp();

// Screenshots reach the error states through the fakes.
window.preview = { adapters, launchApp };
