import { File, Paths } from 'expo-file-system';
import { UNKNOWN_TYPE, type PickedFile } from '@/lib/device/pickers/picked-file';

export function formOfFile({ source }: Pick<PickedFile, 'source'>): FormData {
  const form = new FormData();
  // React Native's own kind of part, which axios sends from disk.
  form.append('file', { uri: source, name: 'schedule', type: UNKNOWN_TYPE } as unknown as Blob);
  return form;
}

export function formOfText(text: string): FormData {
  const file = new File(Paths.cache, 'pasted-schedule.txt');
  file.create({ overwrite: true });
  file.write(text);
  return formOfFile({ source: file.uri });
}
