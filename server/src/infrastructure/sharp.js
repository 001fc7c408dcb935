/**
 * Loads sharp on first use. It takes 20 MiB, which a process that serves only phones rarely needs.
 * @returns {Promise<import('sharp')>}
 */
export async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // libvips would otherwise keep up to 50 MB of images that are not read again.
  sharp.cache(false);
  return sharp;
}
