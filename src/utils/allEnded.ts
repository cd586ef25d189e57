/** `Promise.all` that fails only once every task has ended, so that cleaning up disturbs none. */
export async function allEnded<Tasks extends readonly unknown[] | []>(tasks: Tasks) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
