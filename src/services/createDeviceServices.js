import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Appearance, AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';

import appConfig from '../../app.json';
import bundledMeta from '../../assets/catalog/meta.json';
import { thumbnails } from '../../assets/catalog/thumbnails.js';
import { downloadText } from './downloads.js';
import { network } from './network.js';
import { photoFiles } from './photoFiles.js';
import { sharing } from './sharing.js';
import { tokenStore } from './tokenStore.js';

/** Everything that the app needs from the phone. Another entry point can replace any part. */
export function createDeviceServices() {
  return {
    // Expo inlines the variable when it bundles. Without it, the app works offline only.
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, ''),
    appVersion: appConfig.expo.version,
    bundledCatalog: {
      meta: bundledMeta,
      thumbnails,
      // Required on demand, so that only a launch that installs the release evaluates it.
      loadRelease: () => require('../../assets/catalog/release.json'),
    },
    openDatabase: () => openDatabaseAsync('second-pour.db'),
    keyValueStorage: AsyncStorage,
    createId: () => createUuid({ random: getRandomBytes(16) }),
    getTime: () => Date.now(),
    appState: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', (state) =>
          listener(state === 'active'),
        );
        return () => subscription.remove();
      },
    },
    // React Native's WebSocket takes headers as a third argument.
    openLiveSocket: (url, token) =>
      new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
    // Keyboards and share sheets follow this.
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    downloadText,
    network,
    photoFiles,
    sharing,
    tokenStore,
  };
}
