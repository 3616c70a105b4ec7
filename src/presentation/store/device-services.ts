import type { DeviceServices } from '../../domain/device/device-services';

let deviceServices: DeviceServices | undefined;

export function setDeviceServices(services: DeviceServices): void {
  deviceServices = services;
}

/** The services that the entry point passed to `App`. They are set before any screen renders. */
export function getDeviceServices(): DeviceServices {
  if (!deviceServices) throw new Error('getDeviceServices was called before App mounted');
  return deviceServices;
}
