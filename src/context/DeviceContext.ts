import type { Device } from '@/ports/device';

import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
