export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

/** A plaintext image (a temporary file or a data URI), with its size when shown upright. */
export interface Picture extends Size {
  uri: string;
}

export interface LibraryPicture extends Picture {
  /** The camera's wall clock as EXIF writes it, "2027:03:01 19:30:00", if the file has one. */
  exifTime: string | null;
}

export interface JpegOptions {
  /** In the upright picture's pixels. Applied before resizing. */
  crop?: Rect;
  size: Size;
  /** 0 to 1. */
  quality: number;
}

export interface Images {
  /** Redraws the picture upright as a JPEG without the source's metadata. */
  toJpeg(uri: string, options: JpegOptions): Promise<Uint8Array>;
  /** Opens the system photo picker. Empty when the person cancels. */
  pick(limit: number): Promise<LibraryPicture[]>;
  /** Removes the temporary copy behind a picture from the camera or from `pick`. */
  discard(picture: Picture): Promise<void>;
}
