// First, as Fast Refresh requires in a browser.
import '@expo/metro-runtime';
import './browser/browser-entry';
