/** Cooperation between copies of the app that share one storage. */
export interface Tabs {
  oneAtATime(name: string, work: () => Promise<void>): Promise<void>;
  tellOthers(topic: string, message?: unknown): void;
  listen(topic: string, listener: (message: unknown) => void): () => void;
}

/** A phone runs one copy. */
export const tabs: Tabs = {
  oneAtATime: (_name, work) => work(),
  tellOthers: () => undefined,
  listen: () => () => undefined,
};
