import type { DocumentPickerAsset } from 'expo-document-picker';

export function formOfFile({ file }: DocumentPickerAsset): FormData {
  const form = new FormData();
  if (file) form.append('file', file);
  return form;
}

export function formOfText(text: string): FormData {
  const form = new FormData();
  form.append('file', new Blob([text]), 'pasted-schedule.txt');
  return form;
}
