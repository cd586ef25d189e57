/** The files that ship inside the app. */
export type AssetsPort = {
  /** Copies one, named by its path under assets/, into app storage. */
  copy(name: string, to: string): Promise<void>;
};
