import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { readPosition, type DeviceLocation } from './DeviceLocation';

async function askPermission() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // Android lets the user grant only the approximate one, which is enough.
  const answers = await PermissionsAndroid.requestMultiple([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  return Object.values(answers).includes('granted');
}

export const location: DeviceLocation = {
  locate: async () =>
    (await askPermission()) ? readPosition(Geolocation) : null,
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    ),
};
