const entries = new Map();

module.exports = {
  entries,
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  getGenericPassword: async ({ service }) => entries.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) =>
    entries.set(service, { username, password }),
  resetGenericPassword: async ({ service }) => entries.delete(service),
};
