export interface EditorKeys {
  /** Returns false where the text cannot be saved, and the editor stays. */
  save: () => boolean;
  cancel: () => void;
}

// A phone or tablet is worked by touch. The web twin has the keyboard's part.
export const gridProps: object = {};
export const cellProps = (_hint: string, _onType?: (text: string) => void): object => ({});
export const editorProps = (_keys: EditorKeys): object => ({});
export const reveal = (_view: unknown): void => undefined;
