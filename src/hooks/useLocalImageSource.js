import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Returns the source of a downloaded image: null while it resolves, and for an unreadable file.
 * @param {Function} getSource a thunk that takes `imageKey`
 */
export function useLocalImageSource(getSource, imageKey) {
  const dispatch = useDispatch();
  const [source, setSource] = useState(null);
  useEffect(() => {
    dispatch(getSource(imageKey)).then(setSource, () => setSource(null));
  }, [dispatch, getSource, imageKey]);
  return source;
}
