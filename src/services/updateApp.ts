import { Linking, Platform } from 'react-native';
import { brand } from '../config/brand';

/** Opens the app's page in the phone's store. False if the phone cannot. */
export const updateApp = () =>
  Linking.openURL(
    brand.storePages[Platform.OS === 'ios' ? 'ios' : 'android'],
  ).then(
    () => true,
    () => false,
  );
