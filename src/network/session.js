/**
 * Holds the tokens in memory and in the keychain.
 * `onChange({ user })` reports a sign-in; `onChange({ endReason })` reports its end, where
 * `endReason` is 'signed_out', 'expired' or 'deleted'.
 */
export function createSession(keychain, onChange) {
  let credentials = null;

  async function storeCredentials({ accessToken, refreshToken, user }) {
    credentials = { accessToken, refreshToken, userId: user.id };
    // With a broken keystore the session still works, until the app is closed.
    await keychain.write(JSON.stringify(credentials)).catch(() => {});
  }

  return {
    getCredentials: () => credentials,
    storeCredentials,

    async restore() {
      credentials = JSON.parse(await keychain.read());
    },

    /** `authResponse` is the server's `{ accessToken, refreshToken, user }`. */
    async start(authResponse) {
      await storeCredentials(authResponse);
      onChange({ user: authResponse.user });
    },

    async end(endReason) {
      if (!credentials) return;
      credentials = null;
      onChange({ endReason });
      await keychain.clear();
    },
  };
}
