import { palettes, type Role } from '@/theme';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(one: string, other: string): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const PAIRS: [least: number, inks: Role[], grounds: Role[]][] = [
  [7, ['ink', 'soft'], ['page', 'card']],
  [7, ['ink'], ['header', 'note', 'tint', 'successTint', 'warningTint', 'errorTint']],
  [7, ['onAction'], ['action']],
  [7, ['onGold'], ['gold']],
  [4.5, ['soft', 'hint', 'success', 'warning', 'error'], ['page', 'card', 'note']],
  [4.5, ['action'], ['page', 'card', 'note', 'successTint', 'warningTint', 'errorTint']],
  [4.5, ['success'], ['successTint']],
  [4.5, ['warning'], ['warningTint']],
  [4.5, ['error'], ['errorTint']],
  [3, ['outline'], ['page', 'card']],
];

test.each(Object.entries(palettes))('the %s palette is legible', (_name, colors) => {
  const faint = PAIRS.flatMap(([least, inks, grounds]) =>
    inks.flatMap((ink) =>
      grounds
        .map((ground) => ({ ink, ground, ratio: contrast(colors[ink], colors[ground]) }))
        .filter(({ ratio }) => ratio < least),
    ),
  );
  expect(faint).toEqual([]);
});
