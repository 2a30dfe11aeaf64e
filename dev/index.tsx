import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { AccountPicker } from './accounts/AccountPicker';
import { createDevPlatform } from './createDevPlatform';

const platform = createDevPlatform();

function DevApp(): ReactElement {
  return (
    <>
      <App platform={platform} />
      <AccountPicker />
    </>
  );
}

registerRootComponent(DevApp);
