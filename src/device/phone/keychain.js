import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'org.larkway.session';

export const keychain = {
  async read() {
    // An entry that the keystore can no longer decrypt is the same as no session.
    const entry = await getGenericPassword({ service }).catch(() => false);
    return entry ? entry.password : null;
  },
  write: (secret) =>
    setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // AES_GCM would demand biometrics.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  clear: () => resetGenericPassword({ service }),
};
