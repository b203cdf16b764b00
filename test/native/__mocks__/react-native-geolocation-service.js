module.exports = {
  requestAuthorization: jest.fn(async () => 'denied'),
  getCurrentPosition: jest.fn(),
};
