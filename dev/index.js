/** The phone's debug entry: the real services and a fake store, pointed at the development server. */
import '../global.css';
import React from 'react';
import { AppRegistry, Platform } from 'react-native';
import { readAppConfig } from '@/native/app-config';
import { createNativeServices } from '@/native/create-native-services';
import { App } from '../App';
import { name as appName } from '../app.json';
import { FakeBilling } from './stand-ins/fake-billing';

// 10.0.2.2 is the host machine as the Android emulator sees it.
const host = Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1';
const services = createNativeServices(readAppConfig(`http://${host}:8000`));
services.billing = new FakeBilling(services.keyValueStore);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
