// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import './android.js';
import './ios.js';
import './libraries.js';
import './portability.js';
import './bundles.js';
