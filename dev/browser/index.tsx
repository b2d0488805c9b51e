import '@expo/metro-runtime';
import './browser.css';
import { registerRootComponent } from 'expo';
import { Phone } from './Phone';

registerRootComponent(Phone);
