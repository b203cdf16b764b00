exports.__esModule = true;
exports.default = {
  isAvailable: jest.fn(async () => true),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  destroy: jest.fn(async () => {}),
};
