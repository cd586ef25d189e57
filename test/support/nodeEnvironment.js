const { TestEnvironment } = require('jest-environment-node');

/** onnxruntime-node checks tensors against Node's own array types, not the sandbox's copies. */
module.exports = class extends TestEnvironment {
  constructor(...args) {
    super(...args);
    Object.assign(this.global, { Float32Array, Int32Array, BigInt64Array });
  }
};
