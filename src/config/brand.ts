/** Everything that names or colours the carrier. */
export const brand = {
  name: 'Mi Línea',
  /** An image beside this file, such as 'logo.svg', or a Feather icon. `npm run brand` draws it. */
  logo: 'radio',
  /** Also set in AndroidManifest.xml and Info.plist. */
  linkScheme: 'milinea',
  /** Where the web app is served. Its links open the phone's app, once the other two name who signed that. */
  appLinks: {
    host: 'app.milinea.example',
    android: { id: 'ar.milinea.app', certificateSha256: '00:00:00' },
    /** The team's id, then the bundle's. */
    ios: 'TEAMID0000.ar.milinea.app',
  },
  colors: {
    light: { brand: '#1765cc', onBrand: '#ffffff', brandTint: '#e8f0fe' },
    dark: { brand: '#6cb0ff', onBrand: '#121212', brandTint: '#1a3a5a' },
    gradient: ['#1765cc', '#0d3f85'],
    onGradient: '#ffffff',
    /** For an image, on the icons and in both themes. */
    behindLogo: '#ffffff',
  },
  /** No-break spaces keep a number on one line. */
  helpNumbers: { fromMobile: '*611', fromAnywhere: '0800\u00a0555\u00a00100' },
  /** Where "Update" leads. App Store Connect gives the app's own address. */
  storePages: {
    android: 'https://play.google.com/store/apps/details?id=ar.milinea.app',
    ios: 'https://apps.apple.com/ar',
  },
  /** The stores ask for these addresses, and the app links to them. */
  legal: {
    privacy: 'https://milinea.example/privacidad',
    terms: 'https://milinea.example/terminos',
    deletion: 'https://milinea.example/eliminar-cuenta',
  },
  phoneSetup: {
    apn: 'internet.milinea.example',
    apnUser: 'milinea',
    mcc: '722',
    mnc: '99',
    voicemail: '*555',
  },
} as const;
