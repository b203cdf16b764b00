import { defineMessages } from '../defineMessages';

export const places = defineMessages({
  es: {
    noMatch: 'No encontramos ese lugar',
    noMatchHint: 'Probá con una ciudad cercana o con la provincia.',
    order: {
      byDistance: 'Más cerca de vos',
      near: 'Más cerca de {{place}}',
      byName: 'Por nombre',
      noLocation: 'Por nombre, porque no tenemos tu ubicación',
    },
    map: {
      credit: 'Natural Earth · GeoNames (CC BY 4.0)',
      zoomIn: 'Acercar',
      zoomOut: 'Alejar',
    },
    stores: {
      title: 'Sucursales',
      search: 'Buscar una sucursal',
      sample: 'Sucursales de ejemplo: no existen.',
      oneSample: 'Es una sucursal de ejemplo: no existe.',
      hours: 'Horarios',
      directions: 'Cómo llegar',
      noMapsApp:
        'No pudimos abrir una app de mapas. Instalá una y probá de nuevo.',
    },
    coverage: {
      title: 'Cobertura',
      search: 'Buscar una localidad',
      sample: 'Cobertura de ejemplo: no es la red real.',
      here: 'Donde estás',
      yes: 'Con 4G',
      no: 'Sin 4G',
      caveat:
        'Vale para el centro de la localidad. La señal cambia con el terreno y dentro de los edificios.',
    },
  },
  en: {
    noMatch: "We couldn't find that place",
    noMatchHint: 'Try a nearby city, or the province.',
    order: {
      byDistance: 'Nearest to you',
      near: 'Nearest to {{place}}',
      byName: 'By name',
      noLocation: "By name, as we don't have your location",
    },
    map: {
      credit: 'Natural Earth · GeoNames (CC BY 4.0)',
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
    },
    stores: {
      title: 'Stores',
      search: 'Search for a store',
      sample: "Sample stores: they don't exist.",
      oneSample: "This is a sample store: it doesn't exist.",
      hours: 'Hours',
      directions: 'Directions',
      noMapsApp: "We couldn't open a maps app. Install one and try again.",
    },
    coverage: {
      title: 'Coverage',
      search: 'Search for a place',
      sample: 'Sample coverage: not the real network.',
      here: 'Where you are',
      yes: 'Has 4G',
      no: 'No 4G',
      caveat:
        'This is for the centre of town. The signal varies with the terrain and indoors.',
    },
  },
});
