const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]/g;

/** Keeps a peer's text on one line wherever it is repeated. */
export function printable(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '\ufffd');
}

/** Resolves a path as a camera sees it. The result is a label, never a place on disk. */
export function resolvePath(folder: string, argument: string): string {
  const start = /^[/\\]/.test(argument) ? '' : folder;
  const segments: string[] = [];
  for (const segment of `${start}/${printable(argument)}`.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment && segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}

export function lastSegment(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** RFC 959 doubles a quote inside a quoted path. */
export function quoted(path: string): string {
  return `"${path.replaceAll('"', '""')}"`;
}
