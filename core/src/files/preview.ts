type PreviewKind = 'image' | 'pdf' | 'text';

// SVG is left out: it is a page that can run.
const IMAGE = /^image\/(png|jpeg|gif|webp|avif|bmp)$/;
const TEXT = /^(text\/(plain|csv|markdown|tab-separated-values)|application\/json)$/;

/** How a file can be shown in the app. Any other can only be downloaded. */
export function previewKindOf(mimeType: string): PreviewKind | undefined {
  if (IMAGE.test(mimeType)) return 'image';
  if (TEXT.test(mimeType)) return 'text';
  return mimeType === 'application/pdf' ? 'pdf' : undefined;
}

/** How much of a text file a preview shows. */
export const TEXT_PREVIEW_BYTES = 100 * 1024;
/** A thumbnail is the original, so a larger image waits to be opened. */
export const THUMBNAIL_LIMIT_BYTES = 8 * 1024 * 1024;
