// One line for each feature's view state. All of it is kept between launches.
export { field } from './fieldSlice';
export { camera } from './cameraSlice';
export { journal } from './journalSlice';
export { viewer } from './viewerSlice';
export { offers } from './offersSlice';
export { importOptions } from './importSlice';
export { exportOptions } from './exportSlice';
export { lifeList } from './lifeListSlice';
