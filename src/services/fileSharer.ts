export interface ShareOptions {
  mimeType: string;
  /** Title of Android's share sheet. */
  dialogTitle?: string;
}

export interface FileSharer {
  /**
   * Opens the share sheet for a temporary file, whose name needs the extension of its type.
   * Resolves on cancellation too. The receiving app may read the file after that, so it must stay.
   */
  shareFile(uri: string, options: ShareOptions): Promise<void>;
}
