export interface SharedFile {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** The system share sheet. It does not report whether the reader sent anything or cancelled. */
export interface ShareSheet {
  shareFile(file: SharedFile): Promise<void>;
  /** Shares a PNG from `ViewCapture` under `name`, such as `quote-card.png`. */
  shareImage(uri: string, name: string): Promise<void>;
  /** Shares a message, which may contain a link. */
  shareText(message: string): Promise<void>;
}
