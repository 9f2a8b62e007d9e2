import { LIMITS } from '@standup/domain/limits';
import { useState } from 'react';
import { useDevice } from '../../device/device.ts';
import { useToast } from '../../ui/toast.tsx';
import { useStrings } from './strings.ts';
import type { ImportFile } from './upload-file.ts';

export const MAX_MEGABYTES = LIMITS.importBytes / 1024 ** 2;

/** A cancelled or failed pick keeps the previous file. */
export function useFilePicker() {
  const t = useStrings();
  const device = useDevice();
  const toast = useToast();
  const [file, setFile] = useState<ImportFile | null>(null);

  async function pickFile() {
    try {
      const picked = await device.files.pick();
      if (!picked) return;
      if (picked.size > LIMITS.importBytes) {
        toast({ message: t('tooLarge', { megabytes: MAX_MEGABYTES }), failed: true });
        return;
      }
      setFile({ id: device.newId(), name: picked.name, bytes: await picked.read() });
    } catch {
      toast({ message: t('unreadable'), failed: true });
    }
  }

  return { file, pickFile: () => void pickFile(), clearFile: () => setFile(null) };
}
