import { type ComponentType, useEffect, useState } from 'react';
import { Loaded } from '../data/loaded.tsx';
import { Unreachable } from '../data/connection.ts';
import { useOnline } from '../data/reachability.ts';

/**
 * A screen whose code is fetched apart from the first screen's. Unlike with React's `lazy`, one
 * that was preloaded draws at once, and a failed fetch can be tried again.
 */
export function lazyScreen(load: () => Promise<ComponentType>) {
  let Component: ComponentType | undefined;
  const preload = async () => (Component ??= await load());

  function LazyScreen() {
    const online = useOnline();
    const [{ error }, setOutcome] = useState<{ error: Error | null }>({ error: null });
    const refetch = () =>
      preload().then(
        () => setOutcome({ error: null }),
        () => setOutcome({ error: new Unreachable() }),
      );
    const missing = !Component;
    useEffect(() => {
      if (missing) void refetch();
    }, [missing, online]);

    if (Component) return <Component />;
    return (
      <Loaded query={{ data: undefined, error, refetch }} skeleton={null}>
        {() => null}
      </Loaded>
    );
  }

  return Object.assign(LazyScreen, { preload });
}
