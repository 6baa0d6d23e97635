import { findChromium } from '../../dev/prerequisites.js';

// Browser UI and background services, which cost each new context as much CPU as the app does.
// This list replaces Playwright's own, so it repeats the entries that matter here.
const DISABLED_FEATURES = [
  'AimEnabled',
  'GlobalMediaControls',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SpareRendererForSitePerProcess',
  'Translate',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
  ],
});
