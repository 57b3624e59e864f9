import { z } from 'zod';
import { clientId } from '../fields';
import { homeSchema } from '../tours/homes';
import { plainFileName } from './names';

export const FILE_NAME_LIMIT = 255;
export const FILE_LINK_MINUTES = 60;

const shownFileName = z.string().overwrite(plainFileName);

export const fileAssetSchema = z.object({
  id: z.string(),
  ...homeSchema.shape,
  clientId: z.string(),
  name: shownFileName,
  mimeType: z.string(),
  /** 0 until the file is ready. */
  sizeBytes: z.number(),
  storageKey: z.string(),
  uploadedBy: z.string(),
  uploaderName: z.string(),
  uploadedAt: z.string(),
  status: z.enum(['uploading', 'ready', 'failed']),
});
export type FileAsset = z.infer<typeof fileAssetSchema>;

export const uploadQuery = z.object({
  /** Sending the same one again retries a failed upload, or returns the finished one. */
  clientId: clientId.optional(),
  /** The file's exact name, since multipart headers alter quotes and a device may send a temporary name. */
  name: z.string().optional(),
  /** Puts it on every day of the show's tour. For production managers. */
  wholeTour: z.stringbool().optional(),
});
export type UploadQuery = z.infer<typeof uploadQuery>;

/** A path on the server that gives the file without a header, for images and downloads. */
export const fileLinkSchema = z.object({ path: z.string(), expiresAt: z.string() });
export type FileLink = z.infer<typeof fileLinkSchema>;

export const fileLinkQuery = z.object({ download: z.stringbool().optional() });
