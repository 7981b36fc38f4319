import {
  createDevice,
  createDeviceInGraz,
  restartDevice,
  type Device,
} from '../../test/createDevice';
import { VIENNA } from '../../test/factories';

const getSearchLocation = ({ services }: Device) =>
  services.location.store.getState().searchLocation;

describe('location', () => {
  it('has no search location on a fresh install', () => {
    expect(getSearchLocation(createDevice())).toBeNull();
  });

  it('has the last position after a restart, before the GPS answers', async () => {
    const device = createDevice();
    await device.services.location.selectPosition();

    expect(getSearchLocation(restartDevice(device))?.kind).toBe('position');
  });

  it('returns to the home town when the permission is withdrawn', async () => {
    const device = createDeviceInGraz();
    await device.services.location.selectPosition();
    device.dependencies.location.checkPermission.mockResolvedValue('blocked');

    await device.services.location.refreshPosition();

    expect(getSearchLocation(device)?.kind).toBe('homeTown');
  });

  it('does not read the position in home town mode', async () => {
    const { dependencies, services } = createDeviceInGraz();

    await services.location.refreshPosition();

    expect(dependencies.location.getPosition).not.toHaveBeenCalled();
  });

  it('keeps the alert point while another town is shown', () => {
    const { location } = createDeviceInGraz().services;

    location.selectOtherTown(VIENNA);

    expect(location.getAlertPoint()).toEqual({ lat: 47.071, lng: 15.438 });
  });

  it('keeps a town that was selected while the GPS was answering', async () => {
    const device = createDevice();
    const positionRequest = device.services.location.selectPosition();

    device.services.location.selectHomeTown(VIENNA);
    await positionRequest;

    expect(getSearchLocation(device)?.kind).toBe('homeTown');
  });

  it('stores no position that arrives after the home town was selected', async () => {
    const { location } = createDeviceInGraz().services;
    await location.selectPosition();
    const positionRefresh = location.refreshPosition();

    location.selectHomeTown();
    await positionRefresh;

    expect(location.positionStore.getState().lastPosition).toBeNull();
  });
});
