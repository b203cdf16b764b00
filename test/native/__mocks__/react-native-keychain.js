const entries = new Map();

/** The system's prompt, which an entry with an access control opens. It rejects when closed. */
const prompt = jest.fn(async () => {});

module.exports = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'while it has a passcode',
  },
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'any unlock' },
  STORAGE_TYPE: { RSA: 'RSA' },
  entries,
  prompt,
  isPasscodeAuthAvailable: jest.fn(async () => true),
  hasGenericPassword: async ({ service }) => entries.has(service),
  async getGenericPassword({ service, authenticationPrompt }) {
    const entry = entries.get(service);
    if (entry?.accessControl) {
      await prompt(authenticationPrompt);
    }
    return entry ?? false;
  },
  setGenericPassword: async (username, password, { service, accessControl }) =>
    entries.set(service, { username, password, accessControl }),
  resetGenericPassword: async ({ service }) => entries.delete(service),
};
