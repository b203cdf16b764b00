module.exports = {
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polygon: 'Polygon',
  UrlTile: 'UrlTile',
};
