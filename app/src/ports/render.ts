import type { View } from 'react-native';
import type { Size } from './images';

export interface Render {
  /**
   * A PNG of a mounted view, at exactly `pixels`. Android stretches the view's own pixels to that
   * size, so a sharp picture needs a view laid out at `pixels / PixelRatio.get()`.
   */
  viewToPng(view: View, pixels: Size): Promise<Uint8Array>;
  /** A PDF of self-contained HTML. `page` is in points. */
  htmlToPdf(html: string, page: Size): Promise<Uint8Array>;
}
