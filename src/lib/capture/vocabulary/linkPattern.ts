/** Matches a link with a scheme, with `www.`, or with a host name and a path. */
export const LINK_PATTERN =
  /(?:https?:\/\/|www\.|(?<![a-z0-9.-])(?:[a-z0-9-]{1,63}\.){1,4}[a-z]{2,6}\/)[^\s<>"«»،]+/gi;
