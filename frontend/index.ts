import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from './App';
import { startApp } from './services/startApp';

// On the web this takes inactive tabs out of the page, and so out of the keyboard's way.
enableScreens();
startApp();
registerRootComponent(App);
