// Entry point of debug builds: the real adapters, with a store that grants the purchase.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createPlatformAdapters } from '../src/platform';
import { FakeEntitlements } from './fakes/FakeEntitlements';

const adapters = { ...createPlatformAdapters(), entitlements: new FakeEntitlements() };

function Root() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => Root);
