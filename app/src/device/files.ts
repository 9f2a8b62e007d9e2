import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface NamedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  size: number;
  /** Can be called only once. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface Files {
  /** The share sheet on a phone, and a download in a browser. */
  share(file: NamedFile): Promise<void>;
  /** `share` leaves its file in place, because on Android the receiving app reads it later. */
  deleteSharedCopies(): void;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const files: Files = {
  async share({ name, mimeType, bytes }) {
    const file = new File(getSharedDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
  deleteSharedCopies() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
  async pick() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // `file` is the picker's copy in the cache directory.
    const read = () => file.bytes().finally(() => file.delete());
    return { name: asset.name, size: file.size, read };
  },
};
