import axios from 'axios';
import { device } from './device';

// The part of expo-file-system that the app uses, over `device.files`.

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  readonly uri: string;

  constructor(parent: { uri: string } | string, name?: string) {
    this.uri = typeof parent === 'string' ? parent : `${parent.uri}/${name}`;
  }
}

export class Directory extends Entry {
  exists = true;
  create = () => undefined;
  delete = () => device.files.clear();
}

export class File extends Entry {
  arrayBuffer = async () => Uint8Array.from(Buffer.from(device.files.get(this.uri))).buffer;
  delete = () => device.files.delete(this.uri);

  static async downloadFileAsync(url: string, file: File, { headers }): Promise<void> {
    const { status, data } = await axios.get(url, {
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (status >= 300) throw new Error(`Unable to download a file: response has status: ${status}`);
    device.files.set(file.uri, String(data));
  }
}
