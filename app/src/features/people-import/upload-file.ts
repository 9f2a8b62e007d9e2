import type { Session } from '../../data/session.ts';

export interface ImportFile {
  /** New for each pick, so that a corrected file with the same name is previewed again. */
  id: string;
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function uploadFile<Response>(
  session: Session,
  path: string,
  file: ImportFile,
  parameters: Record<string, string | undefined>,
): Promise<Response> {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value !== undefined) query.append(name, value);
  }
  return session.upload<Response>(`${path}?${query.toString()}`, file.bytes);
}
