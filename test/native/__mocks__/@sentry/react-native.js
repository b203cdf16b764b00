// The SDK takes seconds to load, so only its own test uses the real one.
module.exports = { init: jest.fn(), captureException: jest.fn() };
