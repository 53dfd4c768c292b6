/** The phone's release entry. Debug builds start from dev/index.js. */
import './global.css';
import React from 'react';
import { AppRegistry } from 'react-native';
import { createNativeServices } from '@/native/create-native-services';
import { App } from './App';
import { name as appName } from './app.json';

const services = createNativeServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
