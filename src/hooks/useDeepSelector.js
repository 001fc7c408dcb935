import isDeepEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';

/**
 * `useSelector` that renders only when the result differs in content. Each acknowledged upload
 * rebuilds its device's evaluation, usually with the same content. The result must be plain data.
 */
export function useDeepSelector(selector) {
  return useSelector(selector, isDeepEqual);
}
