import { useCoreQuery } from './useCoreQuery';

export function useModelStatus() {
  return useCoreQuery(['models.status'], (core) => core.models.status(), ['models']);
}
