export function FilesBackground(): null {
  return null;
}
