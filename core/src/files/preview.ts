export type PreviewKind = 'image' | 'pdf' | 'text';

// SVG is left out: it is a page that can run.
const IMAGE = /^image\/(png|jpeg|gif|webp|avif|bmp)$/;
const TEXT = /^(text\/(plain|csv|markdown|tab-separated-values)|application\/json)$/;

/** How a file can be shown in the app. Any other can only be downloaded. */
export function previewKindOf(mimeType: string): PreviewKind | undefined {
  if (IMAGE.test(mimeType)) return 'image';
  if (TEXT.test(mimeType)) return 'text';
  return mimeType === 'application/pdf' ? 'pdf' : undefined;
}
