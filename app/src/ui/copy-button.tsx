import Check from '@lucide/icons/icons/check';
import Copy from '@lucide/icons/icons/copy';
import { type ComponentProps, useEffect, useState } from 'react';
import { useDevice } from '../device/device.ts';
import { Button } from './button.tsx';
import { defineStrings } from './define-strings.ts';

const FEEDBACK_DURATION_MS = 3000;

const useStrings = defineStrings('copyButton', {
  copied: 'Copied',
  failed: 'Not copied. Select the text instead.',
});

interface Props extends Omit<ComponentProps<typeof Button>, 'icon' | 'onPress'> {
  text: string;
}

/** Reports the result in its own label. */
export function CopyButton({ label, text, ...button }: Props) {
  const t = useStrings();
  const { copyText } = useDevice();
  const [result, setResult] = useState<'copied' | 'failed' | null>(null);

  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => setResult(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [result]);

  async function handlePress() {
    // expo-clipboard resolves to false when a browser denies the write.
    const outcome = await copyText(text).catch(() => false);
    setResult(outcome === false ? 'failed' : 'copied');
  }

  return (
    <Button
      {...button}
      icon={result === 'copied' ? Check : Copy}
      label={result ? t(result) : label}
      aria-live="polite"
      onPress={() => void handlePress()}
    />
  );
}
