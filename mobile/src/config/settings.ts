import { API_PREFIX, SECOND } from '@delivery-ops/domain';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

// The backend serves the web build itself.
const origin = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!origin) throw new Error("Set EXPO_PUBLIC_API_URL to the backend's address");

export const SERVER_ORIGIN = origin.replace(/\/+$/, '');
export const API_URL = SERVER_ORIGIN + API_PREFIX;
export const REQUEST_TIMEOUT_MS = 15 * SECOND;
export const APP_VERSION = Constants.expoConfig?.version ?? '';
