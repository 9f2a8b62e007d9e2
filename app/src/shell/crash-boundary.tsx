import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import { Component, type ReactNode } from 'react';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/states.tsx';
import { useStrings } from './strings.ts';

function Crashed({ onRetry }: { onRetry: () => void }) {
  const t = useStrings();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      message={t('crashed')}
      action={<Button label={t('retry')} onPress={onRetry} />}
    />
  );
}

/** Keeps one screen's failure from blanking the whole app. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
