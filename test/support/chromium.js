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

// Pages share one fake camera with four frame buffers. Pages that skip frames each hold a different
// buffer, and four of them stall it permanently, so tests run it below the app's frame rate.
const TEST_CAMERA_FRAME_RATE = 5;

export const getLaunchOptions = ({ cameraFrameRate = TEST_CAMERA_FRAME_RATE } = {}) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES}`,
    `--use-fake-device-for-media-stream=fps=${cameraFrameRate}`,
    '--use-fake-ui-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
  ],
});
