import type { PickedFile } from '@/lib/device/pickers/picked-file';

export function formOfFile({ source }: Pick<PickedFile, 'source'>): FormData {
  const form = new FormData();
  form.append('file', new Blob([source]), 'schedule');
  return form;
}

export function formOfText(text: string): FormData {
  return formOfFile({ source: new Blob([text]) });
}
