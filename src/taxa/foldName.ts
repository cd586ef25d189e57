/** Not the Latin "greyi", which is another epithet than "grayi". */
const ENGLISH_GREY = /grey(?!i+\b)/g;

/** Plain words, less what varies by spelling: "Rüppell’s Grey-Tit" gives "ruppells gray tit". */
export function foldName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/[^a-z]+/g, ' ')
    .replace(ENGLISH_GREY, 'gray')
    .replace(/colour/g, 'color')
    .trim();
}

/** Equal for names that differ only in how their words are joined: Fairywren and Fairy-wren. */
export function nameKey(name: string): string {
  return foldName(name).replace(/ /g, '');
}
