/** Returns true for the link through which the iOS share extension opens the app. It is not a route. */
export function isShareExtensionUrl(url: string): boolean {
  return url.includes('://dataUrl=');
}
