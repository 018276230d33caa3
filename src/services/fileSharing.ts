export interface JsonFile {
  name: string;
  json: string;
}

export interface FileSharingService {
  /** Offers `file` in the system's share sheet. Also resolves if the user cancels. */
  shareFile(file: JsonFile): Promise<void>;
  /** Removes the temporary copies that `shareFile` made. */
  removeSharedFiles(): Promise<void>;
}
