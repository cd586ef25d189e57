import type { CorePorts } from '@/ports/core';

/** Lets a test act before each statement on the phone's database and each change to a file. */
export function watchSteps() {
  const watch = { before: (_step: string): unknown => undefined, adaptPorts };

  function watched<Rest extends unknown[], Result>(
    verb: string,
    call: (first: string, ...rest: Rest) => Promise<Result>,
  ) {
    return async (first: string, ...rest: Rest) => {
      await watch.before(`${verb} ${first.trim()}`);
      return call(first, ...rest);
    };
  }

  function adaptPorts({ files, sql, ...ports }: CorePorts): CorePorts {
    return {
      ...ports,
      sql: { ...sql, run: watched('sql', sql.run) },
      files: {
        ...files,
        write: watched('write', files.write),
        append: watched('append', files.append),
        remove: watched('remove', files.remove),
      },
    };
  }

  /** Acts only the first time that such a step comes. */
  function once(start: string, act: () => unknown): void {
    watch.before = (step) => {
      if (!step.startsWith(start)) return undefined;
      watch.before = () => undefined;
      return act();
    };
  }

  return Object.assign(watch, { once });
}
