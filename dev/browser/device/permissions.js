/** Grants everything except the names in `?deny=camera,microphone,photos,notifications`. */
export function createPermissions() {
  const deniedNames = new Set(new URLSearchParams(window.location.search).get('deny')?.split(','));
  const isGranted = async (name) => !deniedNames.has(name);
  return {
    check: isGranted,
    request: isGranted,
    /** Acts as a user who allows everything in the system settings. */
    openSettings: async () => deniedNames.clear(),
  };
}
