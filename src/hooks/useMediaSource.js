import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { getMediaSource } from '@store/thunks';

/**
 * Resolves a photo or signature to an image source: its local file, or else the server's copy.
 * @param {{ localUri: string | null, remoteKey: string | null }} media
 * @returns {{ uri: string, headers?: object } | null} `null` until resolved, or when unavailable
 */
export function useMediaSource({ localUri, remoteKey }) {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    dispatch(getMediaSource({ localUri, remoteKey }))
      .catch(() => null)
      .then((resolvedSource) => isCurrent && setSource(resolvedSource));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, localUri, remoteKey]);

  return source;
}
