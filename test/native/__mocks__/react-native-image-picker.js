exports.launchCamera = jest.fn(async () => ({ didCancel: true }));
exports.launchImageLibrary = jest.fn(async () => ({ didCancel: true }));
