import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { readPosition, type DeviceLocation } from './DeviceLocation';

async function askPermission() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // To within about 2 km, which is enough to find the nearest store.
  const answer = await PermissionsAndroid.request(
    'android.permission.ACCESS_COARSE_LOCATION',
  );
  return answer === 'granted';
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
