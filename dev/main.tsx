import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceServices } from '@/lib/device-services';
import { startApp } from '@/root';

import { createSampleNotifier } from './stand-ins/notifier';
import { createFakeBilling } from '../test/fakes/billing';

// The server runs on the computer that served this bundle.
const bundler = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${bundler}`);

startApp({
  ...deviceServices(),
  serverUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`,
  billing: createFakeBilling(),
  notifier: createSampleNotifier(),
});
