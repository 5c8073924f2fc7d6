/** A picked photo or video that waits on this device. It is plain JSON, so a draft can keep it. */
export type LocalMedia = {
  /** The name of the kept copy. */
  name: string;
  /** Where it was when it was picked. Show it through `previewUri`. */
  uri: string;
  kind: 'image' | 'video';
  width: number;
  height: number;
};
