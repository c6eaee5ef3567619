interface RequestTarget {
  url: string;
  auth?: { username: string; password: string };
}

/**
 * Android's HTTP client ignores `user:password@` in a URL, so this separates the credentials for
 * basic authentication. Throws for an invalid URL or an invalid percent escape in the credentials.
 */
export function parseRequestTarget(urlText: string): RequestTarget {
  const { origin, pathname, search, username, password } = new URL(urlText);
  const url = `${origin}${pathname}${search}`;
  if (username === '' && password === '') return { url };
  return {
    url,
    auth: { username: decodeURIComponent(username), password: decodeURIComponent(password) },
  };
}

export function isValidRequestTarget(urlText: string): boolean {
  try {
    parseRequestTarget(urlText);
    return true;
  } catch {
    return false;
  }
}
