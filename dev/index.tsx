import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { initializeApp } from '../src/initializeApp';
import { AccountPicker } from './accounts/AccountPicker';
import { installRandomUuid } from './browser/installRandomUuid';
import { createDevPlatform } from './createDevPlatform';
import { BrowserDevMenu } from './menu/BrowserDevMenu';
import { registerDevCommands } from './menu/devCommands';
import { FakeSystemUi } from './notifications/FakeSystemUi';

installRandomUuid();
const platform = createDevPlatform();
const initialization = initializeApp(platform);
registerDevCommands();

function DevApp(): ReactElement {
  return (
    <>
      <App platform={platform} initialization={initialization} />
      <BrowserDevMenu />
      <AccountPicker />
      <FakeSystemUi />
    </>
  );
}

registerRootComponent(DevApp);
