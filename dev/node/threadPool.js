// Decoding, cropping and flushing share Node's thread pool, and its four threads would make an
// upload wait behind a decode. The size is read at first use, so this loads before anything else.
process.env.UV_THREADPOOL_SIZE ??= '12';
