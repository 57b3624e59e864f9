export function TalkbackBackground(): null {
  return null;
}
