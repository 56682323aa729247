import {act, fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getDeviceId} from '../../src/controller/controllerCode';
import {
  advanceTime,
  createScreenServices,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {signInAs, submitSignIn} from '../support/signIn';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

const [{serial: SERIAL}] = SAMPLE_CONTROLLERS;
const DEVICE_ID = getDeviceId(SERIAL);
const PHOTO_LABEL = 'Photo of the installation';
const DELETE_RECORD_SWITCH = 'Also delete the shared record';

const openOverview = async ({isGuest = false, ownerId} = {}) => {
  const services = createScreenServices();
  if (ownerId) {
    services.firebase.collections.installations.set(DEVICE_ID, {
      serial: SERIAL,
      name: SERIAL,
      lat: null,
      lon: null,
      locationUpdatedAt: null,
      photoUrl: 'polelux-photo://other/photo.jpg',
      updatedAt: 1,
      ownerId,
      operatorId: 'city-north',
    });
  }
  await renderApp(services);
  if (!isGuest) {
    await signInAs();
  }
  await scanController(services);
  await openTab('Overview');
  return services;
};

const getSharedRecord = (services) =>
  services.firebase.collections.installations.get(DEVICE_ID);

const saveLocation = async (latitudeText, longitudeText) => {
  await press(/^Location/);
  await enterText('Latitude', latitudeText);
  await enterText('Longitude', longitudeText);
  await press('Save location');
};

const takePhoto = async () => {
  await press(/^Photo/);
  await press('Take photo');
};

test.each([
  [/^Photo/, 'Take photo'],
  [/^Location/, 'Save location'],
])('a guest can open %s with "%s" disabled', async (rowName, name) => {
  await openOverview({isGuest: true});
  await press(rowName);
  expect(screen.getByRole('button', {name})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a name given as a guest is shared on request after signing in', async () => {
  const services = await openOverview({isGuest: true});
  await press('More');
  await press('Rename');
  await enterText('Name', 'Mill Road 14');
  await press('Save');
  await press(/^Photo/);
  await press('Sign in');
  await submitSignIn();
  await press('Back');
  await press('Share with colleagues');
  expect(getSharedRecord(services).name).toBe('Mill Road 14');
});

describe('the photo', () => {
  test('is shown once taken', async () => {
    await openOverview();
    await takePhoto();
    expect(screen.getByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  });

  test('is replaced from the library', async () => {
    const {photoStore} = await openOverview();
    await takePhoto();
    const firstUri = photoStore.photos.get(DEVICE_ID);
    await press('Choose');
    const [{uri}] = screen.getByLabelText(PHOTO_LABEL).props.source;
    expect(uri).not.toBe(firstUri);
    expect(photoStore.photos.get(DEVICE_ID)).toBe(uri);
  });

  test('is removed after a confirmation', async () => {
    const {photoStore} = await openOverview();
    await takePhoto();
    await press('Remove photo');
    await press('Remove');
    expect(screen.getByText('No photo')).toBeOnTheScreen();
    expect(photoStore.photos.size).toBe(0);
  });

  test('links to Settings if the camera is denied', async () => {
    const {photoPicker} = await openOverview();
    photoPicker.setOutcome('permissionDenied');
    await takePhoto();
    expect(screen.getByText('The camera is not allowed')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeEnabled();
  });

  test('is retried without a tap while the store fails', async () => {
    const {photoStore} = await openOverview();
    photoStore.setFailing(true);
    await takePhoto();
    expect(screen.getByText('Photo not stored yet')).toBeOnTheScreen();
    photoStore.setFailing(false);
    await advanceTime(30000);
    expect(screen.queryByText('Photo not stored yet')).not.toBeOnTheScreen();
  });

  test('is retried at the next start', async () => {
    const services = await openOverview();
    services.photoStore.setFailing(true);
    await takePhoto();
    services.photoStore.setFailing(false);
    await restartApp(services);
    expect(services.photoStore.photos.has(DEVICE_ID)).toBe(true);
  });

  test('of a colleague is on another phone', async () => {
    await openOverview({ownerId: 'colleague'});
    expect(screen.getByText('Photo is on another phone')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  test('is taken from the phone with its accuracy', async () => {
    const services = await openOverview();
    services.position.setFix({lat: 48.1371, lon: 11.5754, accuracyM: 6});
    await press(/^Location/);
    await press('Use phone position');
    expect(screen.getByText('Accurate to 6 m')).toBeOnTheScreen();
    await press('Save location');
    expect(getSharedRecord(services)).toMatchObject({
      lat: 48.1371,
      lon: 11.5754,
    });
  });

  test('reports a denied permission', async () => {
    const {permissions} = await openOverview();
    permissions.setStatus('location', 'blocked');
    await press(/^Location/);
    await press('Use phone position');
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  });

  test('may be 0, 0', async () => {
    await openOverview();
    await saveLocation('0', '0');
    expect(screen.getByText('0.00000, 0.00000')).toBeOnTheScreen();
  });

  test('pasted into one field fills both', async () => {
    await openOverview();
    await press(/^Location/);
    fireEvent.changeText(screen.getByLabelText('Latitude'), '52.52, 13.405');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.52');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('13.405');
  });

  test('typed into one field is not split before its last digit', async () => {
    await openOverview();
    await press(/^Location/);
    for (const character of '52.52, 13.405') {
      const field = screen.getByLabelText('Latitude');
      fireEvent.changeText(field, field.props.value + character);
    }
    await press('Save location');
    expect(screen.getByText('52.52000, 13.40500')).toBeOnTheScreen();
  });

  test('out of range is an error at its field', async () => {
    await openOverview();
    await saveLocation('95', '13,4');
    expect(screen.getByText(/^Enter a latitude/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Enter a longitude/)).not.toBeOnTheScreen();
  });

  test('is not discarded without a question', async () => {
    await openOverview();
    await press(/^Location/);
    await enterText('Latitude', '52');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is marked as unwritten until the controller holds it', async () => {
    const {controllers} = await openOverview();
    await saveLocation('33,87 S', '151,21');
    expect(controllers[0].getState().location).toBeNull();
    await press('Write location now');
    expect(controllers[0].getState().location).toMatchObject({
      lat: -33.87,
      lon: 151.21,
    });
    expect(screen.queryByText('Location not written yet')).toBeNull();
  });

  test('edited offline is marked as not synced', async () => {
    const {network} = await openOverview();
    act(() => network.setOnline(false));
    await saveLocation('52.52', '13.405');
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();
  });

  test('stays on the phone if a colleague owns the record', async () => {
    await openOverview({ownerId: 'colleague'});
    await saveLocation('52.52', '13.405');
    expect(screen.getByText('52.52000, 13.40500')).toBeOnTheScreen();
    expect(screen.getByText(/^A colleague owns/)).toBeOnTheScreen();
  });
});

describe('removing the device', () => {
  const openRemoveSheet = async (ownerId) => {
    const services = await openOverview({ownerId});
    await press('Back');
    await press(/^Options for /);
    await press('Remove');
    return services;
  };

  test('keeps the shared record by default', async () => {
    const services = await openRemoveSheet('staff');
    await press('Remove');
    expect(getSharedRecord(services)).toBeDefined();
  });

  test('deletes the shared record at the request of its owner', async () => {
    const services = await openRemoveSheet('staff');
    await press(DELETE_RECORD_SWITCH, 'switch');
    await press('Remove');
    expect(getSharedRecord(services)).toBeUndefined();
  });

  test('does not offer to delete the record of a colleague', async () => {
    await openRemoveSheet('colleague');
    expect(screen.getByText(`Remove “${SERIAL}”?`)).toBeOnTheScreen();
    expect(screen.queryByText(DELETE_RECORD_SWITCH)).not.toBeOnTheScreen();
  });
});
