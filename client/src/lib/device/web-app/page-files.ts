function load(element: HTMLScriptElement | HTMLLinkElement): Promise<unknown> {
  return new Promise((onload, onerror) => document.head.append(Object.assign(element, { onload, onerror })));
}

/** Resolves once the browser has fetched and run it. */
export function addScript(src: string, type: '' | 'module' = ''): Promise<unknown> {
  return load(Object.assign(document.createElement('script'), { src, type }));
}

export function addStyles(href: string): Promise<unknown> {
  return load(Object.assign(document.createElement('link'), { rel: 'stylesheet', href }));
}

/** The files that the build has named in the page. The development server names none, and loads them itself. */
export function namedFiles(name: 'entry-chunk' | 'picker-styles'): string[] {
  return [...document.querySelectorAll<HTMLMetaElement>(`meta[name=${name}]`)].map(({ content }) => content);
}

/** Resolves once the browser has the whole file, without running it. */
export async function preloadFile(path: string): Promise<void> {
  const response = await fetch(path);
  if (!response.ok) throw new Error(`${path} could not be fetched`);
  await response.blob();
}
