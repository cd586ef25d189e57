import { DownloadTask, type DownloadTaskOptions, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DownloadOptions } from '@/ports/files';

async function request(url: string, to: File, from: number, options: DownloadOptions) {
  const { signal, onProgress } = options;
  const taskOptions: DownloadTaskOptions = {
    signal,
    // A background session waits out a broken link instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  };
  const paused = { url, fileUri: to.uri, isDirectory: false, resumeData: String(from) };
  const task =
    from > 0
      ? DownloadTask.fromSavable(paused, taskOptions)
      : File.createDownloadTask(url, to, taskOptions);

  let onAbort = () => {};
  try {
    await new Promise((resolve, reject) => {
      (from > 0 ? task.resumeAsync() : task.downloadAsync()).then(resolve, reject);
      // Cancelled between two reads, an Android task never settles.
      onAbort = () => reject(new Error('The download was stopped.'));
      signal.addEventListener('abort', onAbort);
    });
  } finally {
    signal.removeEventListener('abort', onAbort);
    task.release();
  }
}

/**
 * Android writes straight into the target, and its resume data is the offset to go on from. iOS
 * gives only whole files, which is why large ones are published in parts.
 */
export async function download(url: string, to: File, options: DownloadOptions): Promise<void> {
  const kept = Platform.OS === 'android' && to.exists ? to.size : 0;
  await request(url, to, kept, options).catch((error) => {
    const keptTooMuch = kept > 0 && String(error).includes('HTTP 416');
    if (!keptTooMuch) throw error;
    return request(url, to, 0, options);
  });
}
