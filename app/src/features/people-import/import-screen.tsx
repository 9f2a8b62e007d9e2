import type { ImportResult } from '@standup/contract/people-import';
import { DEFAULT_WEEKLY_SHIFTS } from '@standup/domain/weekly-shifts';
import { useState } from 'react';
import { PreviewStep } from './preview-step.tsx';
import { ResultStep } from './result-step.tsx';
import { StartStep } from './start-step.tsx';
import { useFilePicker } from './use-file-picker.ts';

export function ImportScreen() {
  const { file, pickFile, clearFile } = useFilePicker();
  const [shifts, setShifts] = useState(DEFAULT_WEEKLY_SHIFTS);
  const [result, setResult] = useState<ImportResult | null>(null);

  function handleImported(importResult: ImportResult) {
    setResult(importResult);
    clearFile();
  }

  if (result) return <ResultStep result={result} onRestart={() => setResult(null)} />;
  if (!file) return <StartStep onPickFile={pickFile} />;
  return (
    <PreviewStep
      key={file.id}
      file={file}
      shifts={shifts}
      onChangeShifts={setShifts}
      onPickFile={pickFile}
      onImported={handleImported}
    />
  );
}
