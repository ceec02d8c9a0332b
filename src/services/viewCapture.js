import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const viewCapture = {
  /** Renders `view` to a PNG of the given pixel size and resolves with its file:// URI. */
  async captureView(view, { widthPx, heightPx }) {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: Math.ceil(widthPx / scale), height: Math.ceil(heightPx / scale) };
    // A 'tmpfile' result would lie outside the cache directory on iOS, beyond `clearCache`.
    const base64 = await captureRef(view, { format: 'png', result: 'base64', ...size });
    const file = new File(Paths.cache, 'purrpace-card.png');
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
