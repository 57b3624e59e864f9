import { FILE_LIMIT_BYTES, FILE_TOO_LARGE } from '@crew/core/files/size';
import { UNKNOWN_TYPE, type PickedFile } from '@/lib/device/pickers/picked-file';
import type { KeyValueStore } from '@/lib/device/storage/types';
import type { KeptFiles } from '@/lib/subjects/uploads/kept-files.types';

const FOLDER = 'shared/';
const NOT_A_FILE =
  'Only files can be shared into a show, since a link may expire or need a sign-in. Download the file, then share that';

export interface SharedFile extends Omit<PickedFile, 'source'> {
  id: string;
  /** Why its bytes were not kept. */
  problem?: string;
}

/** Files shared from other apps. They belong to no account until a show is chosen. */
export class ShareInbox {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly kept: KeptFiles,
    private readonly newId: () => string,
  ) {}

  /** Copies the bytes at once, since the other app lends them only briefly. No files means a link or text. */
  async add(files: PickedFile[]): Promise<void> {
    if (files.length === 0) await this.refuse('A link or text', NOT_A_FILE);
    for (const { source, name, mimeType, sizeBytes } of files) {
      const id = this.newId();
      const problem = sizeBytes > FILE_LIMIT_BYTES ? FILE_TOO_LARGE : await this.copy(id, source);
      await this.save({ id, name, mimeType, sizeBytes, problem });
    }
  }

  /** Notes a share that brought nothing to upload, so that the sheet can say why. */
  refuse(name: string, problem: string): Promise<void> {
    return this.save({ id: this.newId(), name, mimeType: UNKNOWN_TYPE, sizeBytes: 0, problem });
  }

  async list(): Promise<SharedFile[]> {
    const stored = await this.storage.entries(FOLDER);
    return stored
      .map(([, text]) => JSON.parse(text) as SharedFile)
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  async open(file: SharedFile): Promise<PickedFile> {
    const source = await this.kept.find(FOLDER + file.id);
    if (source === undefined) throw new Error(`This device no longer has ${file.name}. Share it again.`);
    return { ...file, source };
  }

  async remove({ id }: SharedFile): Promise<void> {
    await this.storage.remove(FOLDER + id);
    await this.kept.drop(FOLDER + id);
  }

  private save(file: SharedFile): Promise<void> {
    return this.storage.set(FOLDER + file.id, JSON.stringify(file));
  }

  private copy(id: string, source: PickedFile['source']): Promise<string | undefined> {
    return this.kept.keep(FOLDER + id, source).then(
      () => undefined,
      () => 'It could not be copied. Free some space, then share it again',
    );
  }
}
