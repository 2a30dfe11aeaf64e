import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { initializeApp } from './src/initializeApp';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

const platform = createNativePlatform();
const initialization = initializeApp(platform);

registerRootComponent(() => createElement(App, { platform, initialization }));
