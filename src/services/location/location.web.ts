import { Linking } from 'react-native';
import { readPosition, type DeviceLocation } from './DeviceLocation';

export const location: DeviceLocation = {
  locate: () => readPosition(navigator.geolocation),
  // A phone hands this link to its maps app, and a computer shows the site.
  openDirections: ({ lat, lng }) =>
    Linking.openURL(
      `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    ),
};
