import { useEffect, useReducer, useRef, useState } from 'react';
import type { PreviewHandle } from '../previewHandle';
import {
  formatQuery,
  omitOneTimeParameters,
  type PreviewQuery,
} from '../previewQuery';

/** The fakes are plain mutable objects, so the panel reads them again at this interval. */
const POLL_INTERVAL_MILLISECONDS = 300;

export type Phone = ReturnType<typeof usePhone>;

/** Connects the panel to the app that runs in the iframe. */
export function usePhone(initialQuery: PreviewQuery) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [query, setQuery] = useState(omitOneTimeParameters(initialQuery));
  const [launch, setLaunch] = useState({ count: 0, query: initialQuery });
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const handle: PreviewHandle | undefined =
    frameRef.current?.contentWindow?.ebbnotePreview;

  useEffect(() => {
    const timer = setInterval(rerender, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => history.replaceState(null, '', formatQuery(query)), [query]);

  return {
    frameRef,
    frameKey: launch.count,
    frameUrl: formatQuery({ ...launch.query, panel: false }),
    /** Undefined while the app is starting. */
    adapters: handle?.adapters,
    rerender,
    /** Keeps `changes` in the URL, so that they apply after a restart too. */
    updateQuery: (changes: PreviewQuery) => setQuery({ ...query, ...changes }),
    async restartApp(scenario?: PreviewQuery['scenario']): Promise<void> {
      await handle?.saveDevice();
      setLaunch({ count: launch.count + 1, query: { ...query, scenario } });
    },
  };
}
