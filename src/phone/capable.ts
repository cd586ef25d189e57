const NEEDED_MEMORY_BYTES = 4e9;
/** Phones report less memory than they are sold with. */
const REPORTED_SHARE = 0.85;

type Hardware = { totalMemory: number | null; supportedCpuArchitectures: string[] | null };

/** The models need 4 GB of memory and a 64-bit system. An unknown fact counts as enough. */
export function isCapable({ totalMemory, supportedCpuArchitectures }: Hardware): boolean {
  const is64Bit = supportedCpuArchitectures?.some((name) => name.includes('64')) ?? true;
  return is64Bit && (totalMemory ?? Infinity) >= NEEDED_MEMORY_BYTES * REPORTED_SHARE;
}
