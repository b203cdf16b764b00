module.exports = {
  checkPermission: jest.fn(async () => 'authorized'),
  requestPermission: jest.fn(async () => 'authorized'),
  getAllWithoutPhotos: jest.fn(async () => []),
};
