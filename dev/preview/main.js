import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createPreviewAdapters } from './previewAdapters';

const purchaseScenario = new URLSearchParams(location.search).get('purchase') ?? 'locked';
const adapters = createPreviewAdapters(purchaseScenario);

// End-to-end tests and screenshots inject failures through the fakes.
window.previewAdapters = adapters;

AppRegistry.registerComponent(appName, () => () => <App adapters={adapters} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
