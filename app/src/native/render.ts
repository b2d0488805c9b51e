import { printToFileAsync } from 'expo-print';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Render } from '@/ports/render';
import { crypto } from './crypto';
import { takeFile } from './files';

export const render: Render = {
  async viewToPng(view, { width, height }) {
    // iOS takes the size in points, Android in pixels.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // As text, because the library's other result is a plaintext file that a kill would leave behind.
    const png = await captureRef(view, {
      format: 'png',
      result: 'base64',
      width: width / scale,
      height: height / scale,
    });
    return crypto.decode(png, 'base64');
  },

  async htmlToPdf(html, { width, height }) {
    // Without `textZoom`, Android scales the page's text by the phone's font size.
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return takeFile(uri);
  },
};
