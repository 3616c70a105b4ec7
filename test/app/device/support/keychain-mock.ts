const entriesByService = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const getGenericPassword = jest.fn(
  async ({ service }) => entriesByService.get(service) ?? false,
);
export const resetGenericPassword = jest.fn(async ({ service }) =>
  entriesByService.delete(service),
);
export const setGenericPassword = jest.fn(async (username, password, { service }) => {
  entriesByService.set(service, { username, password });
  return { service };
});
