import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { initializeApp } from '../src/initializeApp';
import { AccountPicker } from './accounts/AccountPicker';
import { createDevPlatform } from './createDevPlatform';
import { registerNotificationCommands } from './notifications/devCommands';
import { FakeSystemUi } from './notifications/FakeSystemUi';

const platform = createDevPlatform();
const initialization = initializeApp(platform);
registerNotificationCommands();

function DevApp(): ReactElement {
  return (
    <>
      <App platform={platform} initialization={initialization} />
      <AccountPicker />
      <FakeSystemUi />
    </>
  );
}

registerRootComponent(DevApp);
