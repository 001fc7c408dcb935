import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '@store/selectors';
import { getMediaSource } from '@store/thunks';

/**
 * Resolves a photo or signature to an image source: its local file, or else the server's copy. The
 * server's copy gets a new source on reconnection, so that an image that failed loads again.
 * @param {{ localUri: string | null, remoteKey: string | null }} media
 * @returns {{ uri: string, headers?: object } | null} `null` until resolved, or when unavailable
 */
export function useMediaSource({ localUri, remoteKey }) {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);
  const needsConnection = useSelector((state) => !localUri && !selectIsOnline(state));

  useEffect(() => {
    if (needsConnection) return undefined;
    let isCurrent = true;
    dispatch(getMediaSource({ localUri, remoteKey }))
      .catch(() => null)
      .then((resolvedSource) => isCurrent && setSource(resolvedSource));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, localUri, remoteKey, needsConnection]);

  return source;
}
