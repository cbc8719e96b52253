import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { PushPermission } from '../../src/services/pushService';

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';
export const MOCK_SERVER_URL = process.env.EXPO_PUBLIC_MOCK_SERVER_URL ?? 'http://127.0.0.1:4001';

interface DevSettings {
  isOffline: boolean;
  hasBankApp: boolean;
  /** False simulates Android 10 and below. */
  canExcludeBrowsers: boolean;
  pushPermission: PushPermission;
  pushToken: string | null;
  /** How many of the pushes for pushToken have been delivered to the app. */
  deliveredPushCount: number;
}

/** The state of the simulated phone. It survives a reload, as a phone's state survives a restart. */
export const useDevSettings = create<DevSettings>()(
  persist(
    (): DevSettings => ({
      isOffline: false,
      hasBankApp: true,
      canExcludeBrowsers: true,
      pushPermission: 'granted',
      pushToken: null,
      deliveredPushCount: 0,
    }),
    { name: 'devSettings', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
