import { AppError } from '../lib/errors';

const CARD_WIDTH_PX = 1080;

/** Captures `view`, whose size in points is `layout`, and opens the share sheet with the image. */
export async function shareCard({ services }, view, layout) {
  try {
    const heightPx = Math.round((CARD_WIDTH_PX * layout.height) / layout.width);
    const uri = await services.viewCapture.captureView(view, { widthPx: CARD_WIDTH_PX, heightPx });
    await services.files.shareFile(uri, 'image/png');
  } catch (error) {
    const userMessage = 'The card couldn’t be shared. Please try again.';
    throw new AppError('Capturing or sharing the card failed', {
      code: 'share_failed',
      userMessage,
      cause: error,
    });
  }
}
