// One line for each feature's copy. The exported name starts its keys.
export { common } from './en/common';
export { photo } from './en/photo';
export { onboarding } from './en/onboarding';
export { models } from './en/models';
export { field } from './en/field';
export { checks } from './en/checks';
export { camera } from './en/camera';
export { cameraGuide } from './en/cameraGuide';
export { phone } from './en/phone';
export { feed } from './en/feed';
export { pocket } from './en/pocket';
export { coach } from './en/coach';
export { journal } from './en/journal';
export { trip } from './en/trip';
export { naming } from './en/naming';
export { bursts } from './en/bursts';
