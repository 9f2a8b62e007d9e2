import { Observable } from '../../data/observable.ts';

export interface Releases {
  /** True once a newer release is downloaded and can run without a connection. */
  isUpdateReady: Observable<boolean>;
  startWatching(): void;
  /** Restarts the app on the newer release. */
  applyUpdate(): void;
}

/** A phone gets new releases from its app store. */
export const releases: Releases = {
  isUpdateReady: new Observable(false),
  startWatching: () => undefined,
  applyUpdate: () => undefined,
};
