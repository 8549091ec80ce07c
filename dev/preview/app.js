// The preview's counterpart of the phone entry, index.js.
import {createRoot} from 'react-dom/client';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import App from '../../App';
import {applyFontScale} from './fontScale';
import {loadFonts} from './fonts';
import {createPreviewControls} from './previewControls';
import {createPreviewDependencies} from './previewDependencies';
import {openSnapshotStore} from './snapshotStore';

const styles = StyleSheet.create({root: {flex: 1}});

// react-native-web lacks this method. Its Modal moves the focus by itself.
AccessibilityInfo.sendAccessibilityEvent = () => {};

async function startPreview() {
  const [snapshotStore] = await Promise.all([openSnapshotStore(), loadFonts()]);
  const fakes = createPreviewDependencies(snapshotStore);
  const direction = fakes.i18nManager.isRTL ? 'rtl' : 'ltr';
  const fontScale = new URLSearchParams(location.search).get('fontScale');

  document.documentElement.dir = direction;
  if (fontScale) {
    applyFontScale(Number(fontScale));
  }
  window.preview = createPreviewControls({fakes, snapshotStore});
  createRoot(document.getElementById('root')).render(
    <View dir={direction} style={styles.root}>
      <App nativeDependencies={fakes} />
    </View>,
  );
}

startPreview();
