export function setVersionTag(response, version) {
  return response.set('ETag', `"${version}"`);
}

/**
 * Whether the client already holds `version`. `request.fresh` can't tell, because `fetch` adds
 * `Cache-Control: no-cache` to a conditional request. A tag that a proxy weakened also matches.
 */
export function hasClientVersion(request, version) {
  return request.get('If-None-Match')?.includes(`"${version}"`) ?? false;
}
