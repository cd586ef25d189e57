const LONGEST_NAME_BYTES = 255;
/** So many letters fit with any ending, whatever they take in UTF-8. */
const SURE_TO_FIT = 55;

/** Besides what Windows refuses: halves of a surrogate pair, and dots that would hide the file. */
const REFUSED = /[<>:"/\\|?*\u0000-\u001f\u007f\ud800-\udfff]|^\./gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** Any text as the name of one file or folder that Windows, macOS and Linux all accept. */
export function portableName(text: string, ending = ''): string {
  const fits =
    text.length <= SURE_TO_FIT ||
    new TextEncoder().encode(text + ending).length < LONGEST_NAME_BYTES;
  const kept = fits ? text : [...text].slice(0, SURE_TO_FIT).join('');
  const name = `${kept.replace(REFUSED, '_') || '_'}${ending}`.replace(/[. ]$/, '_');
  return WINDOWS_DEVICE.test(name) ? `_${name}` : name;
}

/** Equal for names that some file system takes for the same. */
export function nameKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize();
}

/** Gives each text a folder name of its own: "EOS R5", then "EOS R5 (2)". */
export function createFolderNamer(): (text: string) => string {
  const lastNumber = new Map<string, number>();
  return (text) => {
    let name = portableName(text);
    const key = nameKey(name);
    let number = lastNumber.get(key) ?? 1;
    while (lastNumber.has(nameKey(name))) name = portableName(text, ` (${(number += 1)})`);
    lastNumber.set(nameKey(name), 1).set(key, number);
    return name;
  };
}
