/** Lists the devices of one MediaDeviceInfo `kind`. Labels are empty until access is granted. */
export async function listDevices(kind) {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices
    .filter((device) => device.kind === kind)
    .map(({ deviceId, label }) => ({ id: deviceId, label: label || null, type: 'default' }));
}
