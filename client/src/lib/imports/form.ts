import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

function formWith(uri: string, name: string): FormData {
  const form = new FormData();
  // React Native's own kind of part, which axios sends from disk.
  form.append('file', { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  return form;
}

export function formOfFile({ uri, name }: DocumentPickerAsset): FormData {
  return formWith(uri, name);
}

export function formOfText(text: string): FormData {
  const file = new File(Paths.cache, 'pasted-schedule.txt');
  file.create({ overwrite: true });
  file.write(text);
  return formWith(file.uri, file.name);
}
