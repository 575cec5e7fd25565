export { default as cacheStorage } from '@react-native-async-storage/async-storage';
