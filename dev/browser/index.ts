import '@expo/metro-runtime';
import './browser.css';
import './system-views.css';
import { registerRootComponent } from 'expo';
import { Frame } from './frame/Frame';
import { Phone } from './Phone';
import { installBackButton } from './system/back-button';
import { installFocusEvents } from './system/focus';

const isWide = matchMedia('(width >= 900px)').matches;

document.documentElement.toggleAttribute('data-framed', frameElement !== null);
installBackButton();
installFocusEvents();
registerRootComponent(isWide && !frameElement ? Frame : Phone);
